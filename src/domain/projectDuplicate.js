import {getSameDayNextMonth, isSupportedDate} from './dates';
import {suggestPaymentDate} from './paymentTerms';
import {applyStatus} from './projectStatus';

function moveToNextMonth(date) {
  const movedDate = date && getSameDayNextMonth(date);
  return movedDate && isSupportedDate(movedDate) ? movedDate : null;
}

/** Returns the fields of next month's copy of `project`: ordered, with its planned dates a month later. */
export function copyProjectToNextMonth(project, client) {
  const copy = {
    ...applyStatus(project, 'ordered'),
    deliveryDate: moveToNextMonth(project.deliveryDate),
    invoiceDate: moveToNextMonth(project.invoiceDate),
  };
  return {
    ...copy,
    paymentDueDate:
      suggestPaymentDate(copy, client) ??
      moveToNextMonth(project.paymentDueDate),
  };
}

/** Returns the fields of an open copy of `task` in project `projectId`, due a month later. */
export function copyTaskToNextMonth(task, projectId) {
  return {
    ...task,
    projectId,
    done: false,
    dueDate: moveToNextMonth(task.dueDate),
  };
}
