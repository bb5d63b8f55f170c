import {buildProject, buildTask} from '~dev/datasets/recordBuilders';
import {AGENDA_KINDS, listAgendaItems} from './agenda';
import {
  findFirstItemDate,
  getInitialDate,
  getOfferedStatus,
  groupItemsByDate,
  isPaymentOnBankHoliday,
  listMonthDays,
  listMoveShortcuts,
  summarizeMonthPayments,
} from './calendar';

const TODAY = '2027-01-15';

function buildItems({tasks = [], ...projectFields}) {
  const project = buildProject(projectFields);
  const tasksByProjectId = new Map([[project.id, tasks.map(buildTask)]]);
  return listAgendaItems([project], tasksByProjectId, new Map());
}

function buildItem(kind, projectFields) {
  return buildItems(projectFields).find(item => item.kind === kind);
}

function buildItemsByDate(...projects) {
  return groupItemsByDate(projects.flatMap(buildItems));
}

function getDots(itemsByDate, date, kinds = AGENDA_KINDS) {
  const days = listMonthDays(itemsByDate, '2027-01', kinds, TODAY);
  return days.find(day => day.date === date).dots;
}

test('undated items are not on the calendar', () => {
  const itemsByDate = buildItemsByDate({deliveryDate: '2027-01-22'});

  expect([...itemsByDate.keys()]).toEqual(['2027-01-22']);
});

describe('listMonthDays', () => {
  test('February of a leap year has 29 days', () => {
    const days = listMonthDays(new Map(), '2028-02', AGENDA_KINDS, TODAY);

    expect(days).toHaveLength(29);
    expect(days.at(-1).date).toBe('2028-02-29');
  });

  test('a day has one dot per kind, in legend order', () => {
    const itemsByDate = buildItemsByDate(
      {deliveryDate: '2027-01-22', tasks: [{dueDate: '2027-01-22'}]},
      {deliveryDate: '2027-01-22'},
    );

    expect(getDots(itemsByDate, '2027-01-22')).toEqual([
      {kind: 'delivery', state: 'open'},
      {kind: 'task', state: 'open'},
    ]);
  });

  test('a kind that is filtered out has no dot', () => {
    const itemsByDate = buildItemsByDate({deliveryDate: '2027-01-22'});

    expect(getDots(itemsByDate, '2027-01-22', ['task'])).toEqual([]);
  });

  test('one overdue item makes its dot overdue', () => {
    const itemsByDate = buildItemsByDate(
      {deliveryDate: '2027-01-14', status: 'delivered'},
      {deliveryDate: '2027-01-14'},
    );

    expect(getDots(itemsByDate, '2027-01-14')[0].state).toBe('overdue');
  });

  test('an unfinished task of a completed project is not overdue', () => {
    const itemsByDate = buildItemsByDate({
      status: 'completed',
      tasks: [{dueDate: '2027-01-04'}],
    });

    expect(getDots(itemsByDate, '2027-01-04')[0].state).toBe('done');
  });
});

describe('findFirstItemDate', () => {
  const itemsByDate = buildItemsByDate(
    {paymentDueDate: '2028-03-31'},
    {deliveryDate: '2027-01-04', invoiceDate: '2027-02-01'},
  );

  test.each([
    ['skips earlier days', TODAY, AGENDA_KINDS, '2027-02-01'],
    ['includes the start date', '2027-01-04', AGENDA_KINDS, '2027-01-04'],
    ['skips other kinds', TODAY, ['payment'], '2028-03-31'],
    ['is null after the last item', '2028-04-01', AGENDA_KINDS, null],
  ])('%s', (title, startDate, kinds, expectedDate) => {
    expect(findFirstItemDate(itemsByDate, startDate, kinds)).toBe(expectedDate);
  });
});

test.each([
  ['the current month opens on today', '2027-01', TODAY],
  ['another month opens on its first item', '2027-03', '2027-03-10'],
  ['an empty month opens on its first day', '2027-02', '2027-02-01'],
])('%s', (title, month, expectedDate) => {
  const itemsByDate = buildItemsByDate({
    deliveryDate: '2027-01-04',
    invoiceDate: '2027-03-10',
  });

  expect(getInitialDate(itemsByDate, month, AGENDA_KINDS, TODAY)).toBe(
    expectedDate,
  );
});

describe('summarizeMonthPayments', () => {
  const itemsByDate = buildItemsByDate(
    {paymentDueDate: '2027-01-31', isWithholdingEnabled: true},
    {paymentDueDate: '2027-01-01', amountExTax: 50000, status: 'paid'},
    {paymentDueDate: '2027-02-01', invoiceDate: '2027-01-05'},
  );
  const summary = summarizeMonthPayments(itemsByDate, '2027-01');

  test('totals what reaches the bank in the month', () => {
    expect(summary.total).toBe(99790 + 55000);
  });

  test('counts only paid projects as received', () => {
    expect(summary.receivedTotal).toBe(55000);
  });

  test('lists the payments in date order', () => {
    expect(summary.items.map(item => item.date)).toEqual([
      '2027-01-01',
      '2027-01-31',
    ]);
  });
});

test.each([
  ['delivery', 'ordered', 'in_progress'],
  ['delivery', 'delivered', null],
  ['payment', 'delivered', 'invoiced'],
  ['payment', 'paid', 'completed'],
  ['payment', 'completed', null],
  ['task', 'ordered', null],
])('a %s of a project that is %s offers %s', (kind, status, expectedStatus) => {
  const item = buildItem(kind, {status, tasks: [{}]});

  expect(getOfferedStatus(item)).toBe(expectedStatus);
});

test.each([
  ['on a coming Sunday', {paymentDueDate: '2027-01-31'}, true],
  ['on a business day', {paymentDueDate: '2027-01-29'}, false],
  ['on a past Sunday', {paymentDueDate: '2027-01-10'}, false],
  ['that has arrived', {paymentDueDate: '2027-01-31', status: 'paid'}, false],
])('the bank holiday warning for a payment %s', (title, fields, isExpected) => {
  expect(isPaymentOnBankHoliday(buildItem('payment', fields), TODAY)).toBe(
    isExpected,
  );
});

describe('listMoveShortcuts', () => {
  const listNames = date =>
    listMoveShortcuts(date, TODAY).map(({name}) => name);

  test('counts from the date of an upcoming item', () => {
    expect(listMoveShortcuts('2027-02-10', TODAY)).toEqual([
      {name: 'today', date: TODAY},
      {name: 'nextDay', date: '2027-02-11'},
      {name: 'nextWeek', date: '2027-02-17'},
      {name: 'monthEnd', date: '2027-02-28'},
    ]);
  });

  test('counts from today for an overdue item', () => {
    expect(listMoveShortcuts('2026-11-10', TODAY)).toEqual([
      {name: 'today', date: TODAY},
      {name: 'tomorrow', date: '2027-01-16'},
      {name: 'nextWeek', date: '2027-01-22'},
      {name: 'monthEnd', date: '2027-01-31'},
    ]);
  });

  test('omits the date that the item already has', () => {
    expect(listNames(TODAY)).toEqual(['tomorrow', 'nextWeek', 'monthEnd']);
  });

  test('offers each date once', () => {
    expect(listNames('2027-01-24')).toEqual(['today', 'nextDay', 'nextWeek']);
  });

  test('omits dates after the last supported one', () => {
    expect(listNames('2099-12-31')).toEqual(['today']);
  });
});
