import {DATASET_BUILDERS} from '~dev/datasets';
import {buildProject, buildTask} from '~dev/datasets/recordBuilders';
import {formatYen} from '~domain/money';
import {setToday} from '~redux/slices/lifecycleSlice';
import {launchStore} from '~test/launchStore';
import {
  selectCurrentMonthEstimate,
  selectOpenAgendaItems,
} from './homeSelectors';
import {selectWidgetFile} from './widgetSelectors';

const TODAY = '2027-01-25';
const SAMPLE_COLLECTIONS = DATASET_BUILDERS.sample(TODAY, 'en');

async function loadState(collections, options) {
  const {store} = await launchStore({collections, plan: 'pro', ...options});
  store.dispatch(setToday(TODAY));
  return store.getState();
}

async function loadSummary(collections, options) {
  return selectWidgetFile(await loadState(collections, options)).summary;
}

function findEntry(summary, date) {
  return summary.entries.find(entry => entry.date === date);
}

function buildInvoicedProject(fields) {
  return buildProject({
    status: 'invoiced',
    amountExTax: 50000,
    deliveryDate: '2027-01-10',
    paymentDueDate: '2027-01-26',
    ...fields,
  });
}

test('shows the same revenue as Home', async () => {
  const state = await loadState(SAMPLE_COLLECTIONS);

  expect(findEntry(selectWidgetFile(state).summary, TODAY).revenue).toBe(
    formatYen(selectCurrentMonthEstimate(state).revenue),
  );
});

test('links to the projects of the first three items on Home', async () => {
  const state = await loadState(SAMPLE_COLLECTIONS);
  const [first, second, third] = selectOpenAgendaItems(state);

  expect(selectWidgetFile(state).summary.items.map(item => item.url)).toEqual([
    `shimebi://project/${first.project.id}`,
    `shimebi://project/${second.project.id}`,
    `shimebi://project/${third.project.id}`,
  ]);
});

test('describes each item as Home does', async () => {
  const project = buildInvoicedProject({title: 'Menu photography'});
  const task = buildTask({projectId: project.id, title: 'Archive the files'});

  const summary = await loadSummary({project: [project], task: [task]});

  expect(summary.items).toMatchObject([
    {kind: 'payment', title: 'Payment · ¥55,000', subtitle: 'Menu photography'},
    {kind: 'task', title: 'Archive the files', subtitle: 'Menu photography'},
  ]);
});

test.each([
  ['2027-01-25', {label: 'Tomorrow', urgency: 'upcoming'}],
  ['2027-01-26', {label: 'Today', urgency: 'today'}],
  ['2027-01-27', {label: '1 day late', urgency: 'overdue'}],
])('labels a due date relative to the entry of %s', async (date, expected) => {
  const summary = await loadSummary({project: [buildInvoicedProject()]});

  expect(findEntry(summary, date).dueDates).toEqual([expected]);
});

test.each([
  ['2027-01-31', {monthLabel: 'January', revenue: '¥50,000'}],
  ['2027-02-01', {monthLabel: 'February', revenue: '¥8,000'}],
])('gives the entry of %s the revenue of its month', async (date, expected) => {
  const summary = await loadSummary({
    project: [
      buildInvoicedProject(),
      buildInvoicedProject({amountExTax: 8000, deliveryDate: '2027-02-03'}),
    ],
  });

  expect(findEntry(summary, date)).toMatchObject(expected);
});

test('has one entry for each day of the next two weeks', async () => {
  const dates = (await loadSummary({})).entries.map(entry => entry.date);

  expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual([
    TODAY,
    '2027-02-07',
    14,
  ]);
});

test('asks the user to open the app on a day without an entry', async () => {
  expect(selectWidgetFile(await loadState({})).fallback).toMatchObject({
    title: 'Open Shimebi',
    url: 'shimebi://home',
  });
});

test('has no items when nothing is due', async () => {
  const summary = await loadSummary({
    project: [buildInvoicedProject({status: 'paid'})],
  });

  expect(summary).toMatchObject({items: [], emptyMessage: 'All caught up'});
});

test('is in the language of the app', async () => {
  const summary = await loadSummary(
    {project: [buildInvoicedProject()]},
    {language: 'ja'},
  );

  expect(findEntry(summary, TODAY)).toMatchObject({
    monthLabel: '1月',
    dayLabel: '25日（月）',
    dueDates: [{label: '明日'}],
  });
});

test('holds only a link to the Paywall without Pro', async () => {
  const state = await loadState(SAMPLE_COLLECTIONS, {plan: 'free'});

  expect(selectWidgetFile(state)).toEqual({
    summary: null,
    fallback: {
      title: 'Shimebi Pro',
      message: expect.not.stringMatching(/\d/),
      url: 'shimebi://pro',
    },
  });
});
