import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton} from '~test/userActions';

const project = buildProject({title: 'Brand site', amountExTax: 100000});
const sevenExpenses = times(7, () =>
  buildExpense({projectId: project.id, memo: 'Train', amount: 1000}),
);

async function renderProjectDetail(expenses) {
  await renderApp({
    collections: {
      client: [buildClient({id: project.clientId})],
      project: [project],
      expense: expenses,
    },
  });
  await openTab('Projects');
  await pressButton(/Brand site/);
}

test('leaves out expenses that are not linked to the project', async () => {
  await renderProjectDetail([buildExpense({projectId: null})]);

  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
});

test('an expense added here is linked to the project', async () => {
  await renderProjectDetail([]);

  await pressButton('Add expense');
  await fillField('Amount', '15000');
  await pressButton('Save expense');

  expect(screen.getByRole('button', {name: /¥15,000/})).toBeOnTheScreen();
});

test('lists at most five expenses', async () => {
  await renderProjectDetail(sevenExpenses);

  expect(screen.getAllByText('Train')).toHaveLength(5);
});

test('what is left counts the expenses that are not listed too', async () => {
  await renderProjectDetail(sevenExpenses);

  expect(screen.getByText('¥93,000')).toBeOnTheScreen();
});

test('what is left can be negative', async () => {
  await renderProjectDetail([
    buildExpense({projectId: project.id, amount: 120000}),
  ]);

  expect(screen.getByText('-¥20,000')).toBeOnTheScreen();
});

test('See all lists every expense', async () => {
  await renderProjectDetail(sevenExpenses);

  await pressButton('See all 7 expenses');

  expect(screen.getAllByText('Train')).toHaveLength(7);
});
