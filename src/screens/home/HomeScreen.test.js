import {act, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {advanceTime, renderApp} from '~test/renderApp';
import {pressButton} from '~test/userActions';

const HOUR_MS = 60 * 60 * 1000;
const client = buildClient({id: 'client-1'});
const deliveredProject = buildProject({
  id: 'project-1',
  status: 'delivered',
  amountExTax: 50000,
  deliveryDate: '2027-01-15',
  deliveredAt: '2027-01-15',
});

function renderHome(collections) {
  return renderApp({
    collections: {
      client: [client],
      project: [deliveredProject],
      ...collections,
    },
  });
}

test('a fresh install shows ¥0 and the empty state, with no sign-up', async () => {
  await renderApp();

  expect(screen.getAllByText('¥0')).toHaveLength(3);
  expect(
    screen.getByRole('button', {name: 'Add your first client'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add project'})).toBeOnTheScreen();
  expect(screen.queryByText(/sign (up|in)/i)).toBeNull();
});

test('shows revenue and profit with the estimate notice', async () => {
  await renderHome({expense: [buildExpense({amount: 8000})]});

  expect(screen.getByText('¥50,000')).toBeOnTheScreen();
  expect(screen.getByText('¥42,000')).toBeOnTheScreen();
  expect(
    screen.getByText('Estimates from what you entered. Not tax advice.'),
  ).toBeOnTheScreen();
});

test('To invoice opens the delivered projects with the amount that will reach the bank', async () => {
  await renderHome();

  await pressButton(/To invoice/);

  expect(screen.getByRole('button', {name: /Brand site/})).toHaveTextContent(
    /¥55,000/,
  );
});

test('Next up lists at most 10 items', async () => {
  await renderHome({
    task: range(12).map(index =>
      buildTask({title: `Step ${index}`, dueDate: '2027-01-01'}),
    ),
  });

  expect(screen.getAllByText(/^Step \d+$/)).toHaveLength(10);
});

test('a Next up item opens its project', async () => {
  await renderHome();

  await pressButton(/Send invoice/);

  expect(screen.getByRole('heading', {name: 'Brand site'})).toBeOnTheScreen();
});

test('an item due today becomes late at midnight', async () => {
  await renderHome();

  await advanceTime(16 * HOUR_MS);

  expect(screen.getByRole('button', {name: /Send invoice/})).toHaveTextContent(
    /1 day late/,
  );
});

test('the figures follow a month change that happened in the background', async () => {
  const {device} = await renderHome();
  await act(async () => device.state.update({isForeground: false}));

  jest.setSystemTime(new Date('2027-02-01T09:00:00+09:00'));
  await act(async () => device.state.update({isForeground: true}));

  expect(screen.getByRole('heading', {name: 'February'})).toBeOnTheScreen();
  expect(screen.queryByText('¥50,000')).toBeNull();
});
