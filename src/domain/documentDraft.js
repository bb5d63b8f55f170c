import {isSupportedDate, shiftDate} from './dates';
import {getNextDocumentNumber} from './documentNumber';
import {calculateDocumentTotals} from './documentTotals';
import {suggestPaymentDate} from './paymentTerms';

const QUOTE_VALIDITY_DAYS = 30;
const DRAFT_FIELDS = {status: 'draft', issuer: null, recipient: null};

/** Returns `document` with the stored totals that its lines give. */
export function applyTotals(document) {
  const {subtotal, tax, total, withholding} = calculateDocumentTotals(
    document.lines,
  );
  return {...document, subtotal, tax, total, withholding};
}

function suggestQuoteDates(project, today) {
  const expiryDate = shiftDate(today, QUOTE_VALIDITY_DAYS);
  return {
    issueDate: today,
    dueDate: isSupportedDate(expiryDate) ? expiryDate : null,
    transactionDate: project.deliveryDate,
  };
}

/** The due date is the first that has not passed of: the project's, the terms' for the delivery, and the terms' for `today`. */
function suggestInvoiceDates(project, client, today) {
  const dueDates = [
    project.paymentDueDate,
    suggestPaymentDate({...project, invoiceDate: today}, client),
    suggestPaymentDate({invoiceDate: today}, client),
  ];
  return {
    issueDate: today,
    dueDate: dueDates.find(date => date !== null && date >= today) ?? null,
    transactionDate: project.deliveryDate ?? project.deliveredAt ?? today,
  };
}

/** Returns the fields of a draft of `type` with one line for `project`. `documents` includes deleted ones. */
export function buildDraft({
  type,
  project,
  client,
  documents,
  language,
  lineId,
  today,
}) {
  const line = {
    id: lineId,
    description: project.title,
    quantity: 1,
    unitPrice: project.amountExTax,
    taxRate: project.taxRate,
    isWithholdingEnabled: project.isWithholdingEnabled,
  };
  return applyTotals({
    ...DRAFT_FIELDS,
    ...(type === 'quote'
      ? suggestQuoteDates(project, today)
      : suggestInvoiceDates(project, client, today)),
    projectId: project.id,
    type,
    number: getNextDocumentNumber(documents, type, today),
    subject: project.title,
    language,
    lines: [line],
    notes: '',
  });
}

/** Returns the fields of a draft invoice with the content of `quote`. */
export function copyQuoteToInvoice({quote, project, client, documents, today}) {
  return {
    ...quote,
    ...DRAFT_FIELDS,
    ...suggestInvoiceDates(project, client, today),
    type: 'invoice',
    number: getNextDocumentNumber(documents, 'invoice', today),
  };
}

/** Returns the fields of a draft that replaces `document`. It keeps the dates, so a correction does not delay the payment. */
export function copyForReissue(document, documents) {
  return {
    ...document,
    ...DRAFT_FIELDS,
    number: getNextDocumentNumber(documents, document.type, document.issueDate),
  };
}
