import {getMonth} from './dates';
import {getClosingDate} from './paymentTerms';

export const PROJECT_STATUSES = [
  'ordered',
  'in_progress',
  'delivered',
  'invoiced',
  'paid',
  'completed',
];

/** The project field that holds the date on which each status was reached. */
export const STATUS_DATE_FIELDS = {
  delivered: 'deliveredAt',
  invoiced: 'invoicedAt',
  paid: 'paidAt',
  completed: 'completedAt',
};

export function getStatusIndex(status) {
  return PROJECT_STATUSES.indexOf(status);
}

export function getNextStatus(status) {
  return PROJECT_STATUSES[getStatusIndex(status) + 1] ?? null;
}

export function getPreviousStatus(status) {
  return PROJECT_STATUSES[getStatusIndex(status) - 1] ?? null;
}

/** Returns whether `project` is at `status` or later. */
export function hasReachedStatus(project, status) {
  return getStatusIndex(project.status) >= getStatusIndex(status);
}

export function isActiveProject(project) {
  return project.status !== 'completed';
}

/**
 * Returns `project` at `status`. Each newly reached status gets `today` as its status date,
 * and later status dates are cleared. Every status change must use this function.
 */
export function applyStatus(project, status, today) {
  const updatedProject = {...project, status};
  for (const [datedStatus, field] of Object.entries(STATUS_DATE_FIELDS)) {
    updatedProject[field] = hasReachedStatus(updatedProject, datedStatus)
      ? project[field] ?? today
      : null;
  }
  return ensureRevenueDate(updatedProject, today);
}

/** Sets `deliveryDate` to `fallbackDate` if `project` is delivered but has no date that assigns its revenue to a month. */
export function ensureRevenueDate(project, fallbackDate) {
  const hasRevenueDate = Boolean(project.deliveryDate ?? project.invoiceDate);
  return hasReachedStatus(project, 'delivered') && !hasRevenueDate
    ? {...project, deliveryDate: fallbackDate}
    : project;
}

/** Returns the batch that moves `project` to `status` and makes `issuedInvoice`, if any, paid or unpaid with it. */
export function buildStatusBatch({project, issuedInvoice, status, today}) {
  const updatedProject = applyStatus(project, status, today);
  const invoiceStatus = hasReachedStatus(updatedProject, 'paid')
    ? 'paid'
    : 'sent';
  const isInvoiceChanged =
    issuedInvoice && issuedInvoice.status !== invoiceStatus;
  return {
    project: [updatedProject],
    document: isInvoiceChanged
      ? [{...issuedInvoice, status: invoiceStatus}]
      : [],
  };
}

/** Returns whether `today` is in another month or closing period than `project`'s planned delivery date. */
export function isOutsidePlannedPeriod(project, client, today) {
  const plannedDate = project.deliveryDate;
  if (!plannedDate) {
    return false;
  }
  if (getMonth(plannedDate) !== getMonth(today)) {
    return true;
  }
  if (!client.closingTerms) {
    return false;
  }
  const {closingDay} = client.closingTerms;
  return (
    getClosingDate(plannedDate, closingDay) !==
    getClosingDate(today, closingDay)
  );
}

/** Returns `project` with the status date of `status` set to `date`. A delivery date that equalled `deliveredAt` moves with it. */
export function applyStatusDate(project, status, date) {
  const isDeliveryDateLinked =
    status === 'delivered' && project.deliveryDate === project.deliveredAt;
  return {
    ...project,
    [STATUS_DATE_FIELDS[status]]: date,
    deliveryDate: isDeliveryDateLinked ? date : project.deliveryDate,
  };
}
