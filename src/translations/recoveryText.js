import uniq from 'lodash/uniq';
import {formatFileSize} from './formatters';

const SEPARATOR = ' · ';

/** The record fields that each translated label stands for. Any other field gets the label 'details'. */
const FIELDS_BY_LABEL = {
  name: ['name', 'title', 'businessName'],
  number: ['number'],
  status: ['status', 'done'],
  amount: ['amount', 'amountExTax', 'subtotal', 'total'],
  tax: ['taxRate', 'tax', 'isWithholdingEnabled', 'withholding'],
  dates: [
    'date',
    'dueDate',
    'deliveryDate',
    'invoiceDate',
    'paymentDueDate',
    'issueDate',
    'transactionDate',
    'deliveredAt',
    'invoicedAt',
    'paidAt',
    'completedAt',
  ],
  notes: ['notes', 'memo'],
  lines: ['lines'],
  terms: ['paymentTermDays', 'closingTerms'],
  receipt: ['receiptPath'],
  order: ['sortOrder'],
};

function joinParts(parts) {
  return parts.filter(Boolean).join(SEPARATOR);
}

function getFieldLabel(t, field) {
  const label = Object.keys(FIELDS_BY_LABEL).find(key =>
    FIELDS_BY_LABEL[key].includes(field),
  );
  return t(`recovery.fields.${label ?? 'details'}`);
}

/** Returns the name by which the user knows `record`. */
export function getRecordName(t, {type, record}) {
  switch (type) {
    case 'profile':
      return record.businessName;
    case 'client':
      return record.name;
    case 'document':
      return record.number;
    case 'expense':
      return (
        record.memo.split('\n')[0] ||
        t(`expenses.categories.${record.category}`)
      );
    default:
      return record.title;
  }
}

/** Describes non-empty diff `entries` as "Project: Spring catalogue, and 2 more". */
export function summarizeEntries(t, entries) {
  const namedEntry = entries.find(({type}) => type === 'project') ?? entries[0];
  const key = entries.length > 1 ? 'recovery.entryAndMore' : 'recovery.entry';
  return t(key, {
    type: t(`recovery.types.${namedEntry.type}`),
    name: getRecordName(t, namedEntry),
    otherCount: entries.length - 1,
  });
}

/** Describes one diff entry as "Expense · 10 Jan" or "Task · Status · Spring catalogue". `project` is the record's, if it has one. */
export function describeEntry(t, {formatShortDate}, entry, project) {
  const {type, record, changedFields = []} = entry;
  const date = record.date ?? record.issueDate;
  return joinParts([
    t(`recovery.types.${type}`),
    date && formatShortDate(date),
    uniq(changedFields.map(field => getFieldLabel(t, field))).join(
      t('recovery.listSeparator'),
    ),
    project?.title,
  ]);
}

export function getSnapshotTitle(t, {formatTimestamp}, {createdAt}) {
  return createdAt === undefined
    ? t('recovery.unknownDate')
    : formatTimestamp(createdAt);
}

/** Describes `summary` as "Daily · 31 projects · 164 KB". A snapshot that cannot be restored names its fault instead. */
export function describeSnapshotContents(t, summary) {
  const {errorCode, reason, recordCounts, sizeBytes} = summary;
  const parts = errorCode
    ? [t(`recovery.faults.${errorCode}`)]
    : [
        t(`recovery.reasons.${reason}`),
        t('recovery.counts.project', {count: recordCounts.project}),
      ];
  return joinParts([...parts, formatFileSize(sizeBytes)]);
}

/** Describes `summary` as "Yesterday, 7:48 · Daily · 160 KB". */
export function describeSnapshotOrigin(t, formatters, summary) {
  return joinParts([
    getSnapshotTitle(t, formatters, summary),
    summary.reason && t(`recovery.reasons.${summary.reason}`),
    formatFileSize(summary.sizeBytes),
  ]);
}

/** Describes `recordCounts` as "In this copy: 31 projects, 3 clients, …". */
export function describeRecordCounts(t, recordCounts) {
  const counts = ['project', 'client', 'task', 'document', 'expense'].map(
    type => t(`recovery.counts.${type}`, {count: recordCounts[type]}),
  );
  return t('recovery.contents', {
    counts: counts.join(t('recovery.listSeparator')),
  });
}
