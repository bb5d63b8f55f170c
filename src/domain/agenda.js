import {compareDates} from './dates';
import {calculateAmountDue} from './estimates';
import {hasReachedStatus, isActiveProject} from './projectStatus';
import {hasSameElements} from './records';
import {sortTasks} from './taskOrder';

export const AGENDA_KINDS = ['delivery', 'invoice', 'payment', 'task'];

/** For each kind of project milestone: the field of its planned date, and the status that finishes it. */
export const MILESTONES = {
  delivery: {dateField: 'deliveryDate', doneStatus: 'delivered'},
  invoice: {dateField: 'invoiceDate', doneStatus: 'invoiced'},
  payment: {dateField: 'paymentDueDate', doneStatus: 'paid'},
};

/**
 * Returns the delivery, invoice and payment items of `project`, in that order.
 * A milestone without a planned date takes a status date, if it has one.
 */
export function listMilestoneItems(project, issuedInvoice) {
  const amountDue = calculateAmountDue(project, issuedInvoice);
  const createItem = (kind, date, amount) => ({
    id: `${kind}:${project.id}`,
    kind,
    date,
    isDone: hasReachedStatus(project, MILESTONES[kind].doneStatus),
    amount,
    project,
    task: null,
  });
  return [
    createItem(
      'delivery',
      project.deliveryDate ?? project.deliveredAt,
      project.amountExTax,
    ),
    createItem(
      'invoice',
      project.invoiceDate ?? project.invoicedAt ?? project.deliveredAt,
      amountDue,
    ),
    createItem('payment', project.paymentDueDate ?? project.paidAt, amountDue),
  ];
}

function createTaskItem(task, project) {
  return {
    id: task.id,
    kind: 'task',
    date: task.dueDate,
    isDone: task.done,
    amount: null,
    project,
    task,
  };
}

// An edit changes one project's items. Rebuilding those of all projects is most of its cost on the calendar.
const cachedItemsByProject = new WeakMap();

function listProjectItems(project, tasks, issuedInvoice) {
  const cached = cachedItemsByProject.get(project);
  if (
    cached &&
    cached.issuedInvoice === issuedInvoice &&
    hasSameElements(cached.tasks, tasks)
  ) {
    return cached.items;
  }
  const items = [
    ...sortTasks(tasks).map(task => createTaskItem(task, project)),
    ...listMilestoneItems(project, issuedInvoice),
  ];
  cachedItemsByProject.set(project, {tasks, issuedInvoice, items});
  return items;
}

/**
 * Returns the unsorted items `{id, kind, date, isDone, amount, project, task}` of `projects`.
 * `date` is null for an undated item. Both lookups are Maps keyed by project id.
 */
export function listAgendaItems(
  projects,
  tasksByProjectId,
  issuedInvoicesByProjectId,
) {
  return projects.flatMap(project =>
    listProjectItems(
      project,
      tasksByProjectId.get(project.id) ?? [],
      issuedInvoicesByProjectId.get(project.id),
    ),
  );
}

/** Returns whether `item` still needs action. An unfinished task of a completed project does not. */
export function isOpenItem(item) {
  return !item.isDone && isActiveProject(item.project);
}

export function isOverdueItem(item, today) {
  return isOpenItem(item) && item.date !== null && item.date < today;
}

/** Returns `items` ordered by date, undated ones last. Equal dates keep their order. */
export function sortItemsByDate(items) {
  return [...items].sort((first, second) =>
    compareDates(first.date, second.date),
  );
}

/** Returns `project`'s first open milestone that has a date, else its first open one, else null. */
export function findNextMilestone(project) {
  const openItems = listMilestoneItems(project).filter(isOpenItem);
  return openItems.find(item => item.date !== null) ?? openItems[0] ?? null;
}
