/** Builders of valid records for tests and datasets. `fields` override the defaults. */
import {calculateDocumentTotals} from '~domain/documentTotals';
import {PROFILE_ID} from '~domain/records';
import {CLIENT_DEFAULTS} from '~domain/schemas/client';
import {PROJECT_DEFAULTS} from '~domain/schemas/project';
import {createId} from '~services/createRecord';

const CREATED_AT = Date.UTC(2020, 0, 1);

function buildRecord(defaults, fields) {
  return {
    id: createId(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...defaults,
    ...fields,
  };
}

export function buildClient(fields) {
  return buildRecord({...CLIENT_DEFAULTS, name: 'Aoba Design'}, fields);
}

export function buildProject(fields) {
  return buildRecord(
    {
      ...PROJECT_DEFAULTS,
      clientId: 'client-1',
      title: 'Brand site',
      amountExTax: 100000,
    },
    fields,
  );
}

export function buildTask(fields) {
  return buildRecord(
    {
      projectId: 'project-1',
      title: 'Wireframes',
      dueDate: null,
      done: false,
      sortOrder: 0,
    },
    fields,
  );
}

export function buildExpense(fields) {
  return buildRecord(
    {
      date: '2027-01-10',
      amount: 1000,
      category: 'supplies',
      projectId: null,
      memo: '',
      receiptPath: null,
    },
    fields,
  );
}

export function buildDocumentLine(fields) {
  return {
    id: createId(),
    description: 'Design',
    quantity: 1,
    unitPrice: 100000,
    taxRate: 10,
    isWithholdingEnabled: false,
    ...fields,
  };
}

/** The totals follow from `lines`, and a sent or paid document gets an issuer and a recipient. */
export function buildDocument({
  lines = [buildDocumentLine()],
  status = 'draft',
  ...fields
} = {}) {
  const {subtotal, tax, total, withholding} = calculateDocumentTotals(lines);
  const isFrozen = status !== 'draft';
  const defaults = {
    projectId: 'project-1',
    type: 'invoice',
    number: 'I-2027-001',
    subject: '',
    status,
    language: 'ja',
    issueDate: '2027-01-10',
    dueDate: null,
    transactionDate: null,
    lines,
    notes: '',
    subtotal,
    tax,
    total,
    withholding,
    issuer: isFrozen
      ? {
          businessName: 'Studio Sora',
          ownerName: '',
          address: '',
          bankDetails: '',
          registrationNumber: '',
        }
      : null,
    recipient: isFrozen
      ? {name: 'Aoba Design', honorific: '御中', contactName: '', address: ''}
      : null,
  };
  return buildRecord(defaults, fields);
}

export function buildProfile(fields) {
  return buildRecord(
    {
      id: PROFILE_ID,
      businessName: 'Studio Sora',
      ownerName: '',
      address: '',
      bankDetails: '',
      registrationNumber: '',
    },
    fields,
  );
}
