import {countDaysBetween} from './dates';
import {isIssuedInvoice} from './estimates';
import {applyStatus, buildStatusBatch, hasReachedStatus} from './projectStatus';
import {issuerSchema, recipientSchema} from './schemas/document';

/** Returns `document` with both parties' details: its frozen ones if it has been sent, else the current ones. */
export function applyParties(document, profile, client) {
  return {
    ...document,
    issuer: document.issuer ?? issuerSchema.parse(profile),
    recipient: document.recipient ?? recipientSchema.parse(client),
  };
}

/** Returns the sent or paid invoices among `projectDocuments`, except `invoice`. Only a sync can leave more than one. */
export function listOtherIssuedInvoices(projectDocuments, invoice) {
  return projectDocuments.filter(
    document => isIssuedInvoice(document) && document.id !== invoice.id,
  );
}

function markVoid(document) {
  return {...document, status: 'void'};
}

function getStatusAtLeast(project, minStatus) {
  return hasReachedStatus(project, minStatus) ? project.status : minStatus;
}

/**
 * Returns the batch that marks `draft`, which must have its parties, as sent. An invoice also voids the project's
 * issued invoice, gives `project` its dates and moves it up to 'invoiced'. It is paid at once if `project` is.
 */
export function buildSendBatch({draft, project, projectDocuments, today}) {
  if (draft.type === 'quote') {
    return {document: [{...draft, status: 'sent'}]};
  }
  const batch = buildStatusBatch({
    project: {
      ...project,
      invoiceDate: draft.issueDate,
      paymentDueDate: draft.dueDate ?? project.paymentDueDate,
    },
    issuedInvoice: draft,
    status: getStatusAtLeast(project, 'invoiced'),
    today,
  });
  const replacedInvoices = listOtherIssuedInvoices(projectDocuments, draft);
  return {
    ...batch,
    document: [...batch.document, ...replacedInvoices.map(markVoid)],
  };
}

/** Returns the batch that makes `invoice` and `project` paid, or unpaid again, together. */
export function buildPaymentBatch({invoice, project, isPaid, today}) {
  return buildStatusBatch({
    project,
    issuedInvoice: invoice,
    status: isPaid ? getStatusAtLeast(project, 'paid') : 'invoiced',
    today,
  });
}

/** Returns the batch that voids `document`. An invoiced project that loses its last issued invoice returns to 'delivered'. */
export function buildVoidBatch({document, project, projectDocuments, today}) {
  const isProjectReverted =
    project.status === 'invoiced' &&
    isIssuedInvoice(document) &&
    listOtherIssuedInvoices(projectDocuments, document).length === 0;
  return {
    document: [markVoid(document)],
    project: isProjectReverted
      ? [applyStatus(project, 'delivered', today)]
      : [],
  };
}

/** Returns the days since the due date of a sent invoice, or 0 if `document` is not overdue. */
export function countOverdueDays({type, status, dueDate}, today) {
  const isAwaitingPayment =
    type === 'invoice' && status === 'sent' && dueDate !== null;
  return isAwaitingPayment ? Math.max(0, countDaysBetween(dueDate, today)) : 0;
}
