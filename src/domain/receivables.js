import sumBy from 'lodash/sumBy';
import {isOverdueItem, listMilestoneItems, sortItemsByDate} from './agenda';

const OPEN_KINDS_BY_STATUS = {delivered: 'invoice', invoiced: 'payment'};

/**
 * Returns `{items, total}` for the `projects` at `status`: 'delivered' gives
 * what is left to invoice, and 'invoiced' what is left to collect. `items` are agenda items in date order.
 */
export function summarizeReceivables(
  projects,
  status,
  issuedInvoicesByProjectId,
) {
  const items = projects
    .filter(project => project.status === status)
    .flatMap(project =>
      listMilestoneItems(project, issuedInvoicesByProjectId.get(project.id)),
    )
    .filter(item => item.kind === OPEN_KINDS_BY_STATUS[status]);
  return {items: sortItemsByDate(items), total: sumBy(items, 'amount')};
}

export function sumOverdueAmounts(items, today) {
  return sumBy(
    items.filter(item => isOverdueItem(item, today)),
    'amount',
  );
}
