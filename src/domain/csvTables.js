/**
 * The three CSV exports. `lookups` holds the Maps `clientsById`, `projectsById` and
 * `issuedInvoicesByProjectId` of live records, and `t`, which translates a message key.
 */
import sortBy from 'lodash/sortBy';
import {formatCsv} from './csv';
import {toCalendarDate} from './dates';
import {calculateDocumentTotals} from './documentTotals';
import {getRevenueDate} from './estimates';
import {calculateBilledAmounts} from './reports';

function buildExpenseRow(expense, {projectsById, t}) {
  return {
    date: expense.date,
    amount: expense.amount,
    category: t(`expenses.categories.${expense.category}`),
    project: projectsById.get(expense.projectId)?.title,
    memo: expense.memo,
  };
}

function buildProjectRow(project, {clientsById, issuedInvoicesByProjectId, t}) {
  const invoice = issuedInvoicesByProjectId.get(project.id);
  const {tax, withholding, amountDue} = calculateBilledAmounts(
    project,
    invoice,
  );
  return {
    title: project.title,
    client: clientsById.get(project.clientId)?.name,
    status: t(`projects.statuses.${project.status}`),
    amount_ex_tax: project.amountExTax,
    revenue: getRevenueDate(project) === null ? 0 : project.amountExTax,
    tax_rate: project.taxRate,
    tax,
    withholding,
    amount_due: amountDue,
    invoice_number: invoice?.number,
    delivery_date: project.deliveryDate,
    invoice_date: project.invoiceDate,
    payment_due_date: project.paymentDueDate,
    delivered_on: project.deliveredAt,
    invoiced_on: project.invoicedAt,
    paid_on: project.paidAt,
    notes: project.notes,
  };
}

function buildDocumentRow(document, {clientsById, projectsById, t}) {
  const project = projectsById.get(document.projectId);
  const recipient = document.recipient ?? clientsById.get(project?.clientId);
  const totals = calculateDocumentTotals(document.lines);
  const getRateTotal = (taxRate, field) =>
    totals.rateTotals.find(rateTotal => rateTotal.taxRate === taxRate)?.[
      field
    ] ?? 0;
  return {
    number: document.number,
    type: t(`documents.types.${document.type}`),
    status: t(`documents.statuses.${document.status}`),
    issue_date: document.issueDate,
    due_date: document.dueDate,
    transaction_date: document.transactionDate,
    client: recipient?.name,
    project: project?.title,
    subtotal: totals.subtotal,
    tax: totals.tax,
    total: totals.total,
    withholding: totals.withholding,
    amount_due: totals.amountDue,
    subtotal_10: getRateTotal(10, 'subtotal'),
    tax_10: getRateTotal(10, 'tax'),
    subtotal_8: getRateTotal(8, 'subtotal'),
    tax_8: getRateTotal(8, 'tax'),
    subtotal_0: getRateTotal(0, 'subtotal'),
    notes: document.notes,
  };
}

/** Returns the date on which `project` counts or will count as revenue. An undated one takes its creation date, so every project is in some period. */
function getProjectDate(project) {
  return (
    project.deliveryDate ??
    project.invoiceDate ??
    toCalendarDate(project.createdAt)
  );
}

const TABLES = {
  expenses: {getDate: expense => expense.date, buildRow: buildExpenseRow},
  projects: {getDate: getProjectDate, buildRow: buildProjectRow},
  documents: {
    getDate: document => document.issueDate,
    buildRow: buildDocumentRow,
  },
};

export const CSV_TABLE_NAMES = Object.keys(TABLES);

/** Returns the `records` of table `tableName` that are dated in `period`, oldest first. */
export function listCsvRecords(tableName, records, period) {
  const {getDate} = TABLES[tableName];
  return sortBy(
    records.filter(record => getDate(record).startsWith(period)),
    getDate,
  );
}

/** Returns the file content of table `tableName`, with a header and a row for each of `records`, which must not be empty. */
export function buildCsv(tableName, records, lookups) {
  const rows = records.map(record =>
    TABLES[tableName].buildRow(record, lookups),
  );
  return formatCsv(rows);
}
