import {getMonth} from './dates';
import {isActiveProject} from './projectStatus';
import {findRecord, isLiveRecord} from './records';

/** The free tier's limits: active projects, clients, and expenses per expense month. */
export const FREE_LIMITS = {projects: 3, clients: 3, expenses: 10};

export function countActiveProjects(projects) {
  return projects.filter(
    project => isLiveRecord(project) && isActiveProject(project),
  ).length;
}

function countClients(clients) {
  return clients.filter(isLiveRecord).length;
}

export function countExpensesInMonth(expenses, month) {
  return expenses.filter(
    expense => isLiveRecord(expense) && expense.date.startsWith(month),
  ).length;
}

/**
 * Returns the key of the free limit that `batch` would raise a count past, or null.
 * A count that is already past its limit blocks nothing unless it rises.
 */
export function findExceededLimit(collections, batch) {
  const isRaisedPastLimit = (maxCount, type, countRecords) => {
    const records = batch[type] ?? [];
    const storedVersions = records.flatMap(
      ({id}) => findRecord(collections[type], id) ?? [],
    );
    const addedCount = countRecords(records) - countRecords(storedVersions);
    return (
      addedCount > 0 && countRecords(collections[type]) + addedCount > maxCount
    );
  };

  if (isRaisedPastLimit(FREE_LIMITS.clients, 'client', countClients)) {
    return 'clients';
  }
  if (isRaisedPastLimit(FREE_LIMITS.projects, 'project', countActiveProjects)) {
    return 'projects';
  }
  const isMonthOverLimit = ({date}) =>
    isRaisedPastLimit(FREE_LIMITS.expenses, 'expense', expenses =>
      countExpensesInMonth(expenses, getMonth(date)),
    );
  return batch.expense?.filter(isLiveRecord).some(isMonthOverLimit)
    ? 'expenses'
    : null;
}
