import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import {
  calculateAmountDue,
  calculateEstimate,
  calculateProjectAmounts,
  filterExpensesInPeriod,
  filterRevenueProjects,
  getRevenueDate,
} from './estimates';
import {getYear, listMonthsInYear} from './periods';

/** Returns `{tax, withholding, amountDue}` as billed: from `issuedInvoice` if there is one, else from `project`. */
export function calculateBilledAmounts(project, issuedInvoice) {
  const {tax, withholding} = issuedInvoice ?? calculateProjectAmounts(project);
  return {
    tax,
    withholding,
    amountDue: calculateAmountDue(project, issuedInvoice),
  };
}

/** Returns whether `project` counted as revenue in `year` or earlier, and was not paid by the end of `year`. */
function isUnpaidAtYearEnd(project, year) {
  const revenueDate = getRevenueDate(project);
  return (
    revenueDate !== null &&
    getYear(revenueDate) <= year &&
    (project.paidAt === null || getYear(project.paidAt) > year)
  );
}

function calculateTaxFigures(
  revenueProjects,
  unpaidProjects,
  issuedInvoicesByProjectId,
) {
  const listBilledAmounts = projects =>
    projects.map(project =>
      calculateBilledAmounts(
        project,
        issuedInvoicesByProjectId.get(project.id),
      ),
    );
  const billedAmounts = listBilledAmounts(revenueProjects);
  return {
    revenue: sumBy(revenueProjects, 'amountExTax'),
    tax: sumBy(billedAmounts, 'tax'),
    withholding: sumBy(billedAmounts, 'withholding'),
    unpaidAmount: sumBy(listBilledAmounts(unpaidProjects), 'amountDue'),
  };
}

/**
 * Returns `{totals, clientRows}` for the tax return of `year`. `totals` is `{revenue, tax, withholding, unpaidAmount}`.
 * A row has those and `{id, name}`, for each client with revenue or an unpaid project, highest revenue first.
 */
export function summarizeClients(
  projects,
  clientsById,
  issuedInvoicesByProjectId,
  year,
) {
  const revenueProjects = filterRevenueProjects(projects, year);
  const unpaidProjects = projects.filter(project =>
    isUnpaidAtYearEnd(project, year),
  );
  const revenueGroups = groupBy(revenueProjects, 'clientId');
  const unpaidGroups = groupBy(unpaidProjects, 'clientId');
  const clientIds = union(
    Object.keys(revenueGroups),
    Object.keys(unpaidGroups),
  );
  const clientRows = clientIds.map(id => ({
    id,
    name: clientsById.get(id)?.name ?? '',
    ...calculateTaxFigures(
      revenueGroups[id] ?? [],
      unpaidGroups[id] ?? [],
      issuedInvoicesByProjectId,
    ),
  }));
  return {
    totals: calculateTaxFigures(
      revenueProjects,
      unpaidProjects,
      issuedInvoicesByProjectId,
    ),
    clientRows: orderBy(clientRows, ['revenue', 'name'], ['desc', 'asc']),
  };
}

function summarizeCategories(expenses) {
  const rows = Object.entries(groupBy(expenses, 'category')).map(
    ([category, group]) => ({category, amount: sumBy(group, 'amount')}),
  );
  return orderBy(rows, 'amount', 'desc');
}

/**
 * Returns `{estimate, monthRows, categoryRows}` for `year`. A month row is that month's estimate with
 * its `month`. A category row is `{category, amount}`, for each category in use, largest first.
 */
export function summarizeYear(projects, expenses, year) {
  const yearProjects = filterRevenueProjects(projects, year);
  const yearExpenses = filterExpensesInPeriod(expenses, year);
  return {
    estimate: calculateEstimate(yearProjects, yearExpenses, year),
    monthRows: listMonthsInYear(year).map(month => ({
      month,
      ...calculateEstimate(yearProjects, yearExpenses, month),
    })),
    categoryRows: summarizeCategories(yearExpenses),
  };
}

/** Returns the latest year that has revenue or an expense, or null. */
export function findLatestReportYear(projects, expenses) {
  const latestDate = max([
    ...projects.map(getRevenueDate),
    ...expenses.map(expense => expense.date),
  ]);
  return latestDate ? getYear(latestDate) : null;
}
