import sumBy from 'lodash/sumBy';
import {calculateTax, calculateWithholding} from './money';
import {hasReachedStatus} from './projectStatus';

/** Returns whether `document` is a sent or paid invoice. */
export function isIssuedInvoice(document) {
  return (
    document.type === 'invoice' &&
    (document.status === 'sent' || document.status === 'paid')
  );
}

/** Returns `{tax, total, withholding, amountDue}` from a project's own amount. */
export function calculateProjectAmounts({
  amountExTax,
  taxRate,
  isWithholdingEnabled,
}) {
  const tax = calculateTax(amountExTax, taxRate);
  const total = amountExTax + tax;
  const withholding = isWithholdingEnabled
    ? calculateWithholding(amountExTax)
    : 0;
  return {tax, total, withholding, amountDue: total - withholding};
}

/** Returns the amount that will reach the bank: from `issuedInvoice` if there is one, else from `project`. */
export function calculateAmountDue(project, issuedInvoice) {
  return issuedInvoice
    ? issuedInvoice.total - issuedInvoice.withholding
    : calculateProjectAmounts(project).amountDue;
}

/** Returns the date on which `project` counts as revenue, or null before it is delivered. */
export function getRevenueDate(project) {
  return hasReachedStatus(project, 'delivered')
    ? project.deliveryDate ?? project.invoiceDate
    : null;
}

/** Returns the `projects` whose revenue falls in `period`, a 'YYYY' year or a 'YYYY-MM' month. */
export function filterRevenueProjects(projects, period) {
  return projects.filter(project =>
    getRevenueDate(project)?.startsWith(period),
  );
}

/** Returns the `expenses` dated in `period`, a 'YYYY' year or a 'YYYY-MM' month. */
export function filterExpensesInPeriod(expenses, period) {
  return expenses.filter(expense => expense.date.startsWith(period));
}

/** Returns `{revenue, expenseTotal, profit}` for `period`, a 'YYYY' year or a 'YYYY-MM' month. */
export function calculateEstimate(projects, expenses, period) {
  const revenue = sumBy(filterRevenueProjects(projects, period), 'amountExTax');
  const expenseTotal = sumBy(
    filterExpensesInPeriod(expenses, period),
    'amount',
  );
  return {revenue, expenseTotal, profit: revenue - expenseTotal};
}
