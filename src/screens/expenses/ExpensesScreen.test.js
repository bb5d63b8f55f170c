import {screen} from '@testing-library/react-native';
import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {TEST_NOW} from '~test/clock';
import {advanceTime, renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton, pressControl} from '~test/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const project = buildProject({id: 'project-1', title: 'Spring catalogue'});
const expenses = [
  buildExpense({
    date: '2027-01-04',
    amount: 7780,
    category: 'software',
    memo: 'フォント',
  }),
  buildExpense({
    date: '2027-01-14',
    amount: 1280,
    category: 'transport',
    memo: 'Train',
    projectId: project.id,
  }),
  buildExpense({
    date: '2026-12-20',
    amount: 3400,
    category: 'transport',
    memo: 'Taxi',
  }),
];

async function renderExpenses({plan = 'pro', ...collections} = {}) {
  await renderApp({
    plan,
    collections: {
      client: [buildClient({id: 'client-1'})],
      project: [project],
      expense: expenses,
      ...collections,
    },
  });
  await openTab('Expenses');
}

function listVisibleMemos() {
  return screen
    .queryAllByText(/^(フォント|Train|Taxi)$/)
    .map(element => element.props.children);
}

async function searchExpenses(query) {
  await pressButton('Search');
  await fillField('Search all months', query);
}

test('lists this month’s expenses, newest first', async () => {
  await renderExpenses();

  expect(listVisibleMemos()).toEqual(['Train', 'フォント']);
});

test('heads each day with its date', async () => {
  await renderExpenses();

  expect(screen.getByText('Thursday, 14 January')).toBeOnTheScreen();
  expect(screen.getByText('Monday, 4 January')).toBeOnTheScreen();
});

test('shows the month’s total with the estimate notice', async () => {
  await renderExpenses();

  expect(screen.getByText('¥9,060')).toBeOnTheScreen();
  expect(screen.getByText(/Not tax advice/)).toBeOnTheScreen();
});

test('steps back across the year end', async () => {
  await renderExpenses();

  await pressButton('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(listVisibleMemos()).toEqual(['Taxi']);
});

test('jumps to a month from the year’s totals', async () => {
  await renderExpenses();

  await pressButton(/January 2027/);
  await pressButton('Previous year');
  await pressControl('radio', 'December 2026, ¥3,400');

  expect(listVisibleMemos()).toEqual(['Taxi']);
});

test('moves to a new month when it begins', async () => {
  await renderExpenses();
  await pressButton('Previous month');

  await advanceTime(17 * DAY_MS);

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('an empty month offers to add an expense', async () => {
  await renderExpenses();

  await pressButton('Next month');

  expect(screen.getByText('No expenses in February 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add expense'})).toBeOnTheScreen();
});

test('an expense names its project', async () => {
  await renderExpenses();

  expect(screen.getByText('Transport · Spring catalogue')).toBeOnTheScreen();
});

test('an expense of a deleted project reads as unlinked', async () => {
  await renderExpenses({
    project: [{...project, deletedAt: TEST_NOW.getTime()}],
  });

  expect(screen.getByRole('button', {name: /Train/})).not.toHaveTextContent(
    /Spring catalogue/,
  );
});

test('a free user sees how much of the month’s limit is used', async () => {
  await renderExpenses({plan: 'free'});

  expect(screen.getByText(/2 of 10 expenses/)).toBeOnTheScreen();
});

describe('category filter', () => {
  test('narrows the list and its total', async () => {
    await renderExpenses();

    await pressControl('radio', 'Software');

    expect(listVisibleMemos()).toEqual(['フォント']);
    expect(
      screen.getByRole('button', {name: /January 2027/}),
    ).toHaveTextContent(/¥7,780/);
  });

  test('can be cleared from its empty state', async () => {
    await renderExpenses();
    await pressControl('radio', 'Outsourcing');

    await pressButton('Show all categories');

    expect(listVisibleMemos()).toHaveLength(2);
  });

  test('is cleared if it would hide a new expense', async () => {
    await renderExpenses();
    await pressControl('radio', 'Software');

    await pressButton('New expense');
    await fillField('Amount', '555');
    await pressControl('radio', 'Supplies');
    await pressButton('Save expense');

    expect(screen.getByText('¥555')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['a memo in another month', 'ＴＡＸＩ', 'Taxi'],
    ['a memo typed in half-width kana', 'ﾌｫﾝﾄ', 'フォント'],
    ['a category', 'software', 'フォント'],
    ['a project', 'catalogue', 'Train'],
    ['an amount', '１２８０円', 'Train'],
    ['an amount with a separator', '￥1,280', 'Train'],
  ])('finds %s', async (description, query, expectedMemo) => {
    await renderExpenses();

    await searchExpenses(query);

    expect(listVisibleMemos()).toEqual([expectedMemo]);
  });

  test('sums its matches', async () => {
    await renderExpenses();

    await searchExpenses('transport');

    expect(screen.getByText('2 expenses · ¥4,680')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderExpenses();

    await searchExpenses('zzz');

    expect(screen.getByText(/Nothing matches “zzz”/)).toBeOnTheScreen();
  });

  test('returns to the month when it is closed', async () => {
    await renderExpenses();
    await searchExpenses('taxi');

    await pressButton('Close search');

    expect(screen.getByText('¥9,060')).toBeOnTheScreen();
  });
});
