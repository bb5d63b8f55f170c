import {screen} from '@testing-library/react-native';
import {buildSampleDataset} from '~dev/datasets/sampleDataset';
import {renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton, pressControl} from '~test/userActions';

beforeEach(async () => {
  await renderApp({
    collections: buildSampleDataset('2027-01-15', 'en'),
    plan: 'pro',
  });
  await openTab('Projects');
});

test('active projects are ordered by next date', () => {
  const labels = screen
    .getAllByText(/^(Payment|Invoice|Deliver) /)
    .map(label => label.props.children);

  expect(labels).toEqual([
    'Payment 5 days late',
    'Invoice today',
    'Deliver 22 Jan',
    'Payment 29 Jan',
  ]);
});

test('Completed lists the history', async () => {
  await pressControl('radio', /Completed/);

  expect(screen.getAllByText(/^Completed \d/)).not.toHaveLength(0);
  expect(screen.queryByText('Spring catalogue')).toBeNull();
});

test('search matches the client name in full-width letters', async () => {
  await pressButton('Search');
  await fillField('Title, client or notes', 'ｍｉｎａｔｏ');

  expect(screen.getByText('Spring catalogue')).toBeOnTheScreen();
  expect(screen.queryByText('Menu photography')).toBeNull();
});

test('a search without matches says so', async () => {
  await pressButton('Search');
  await fillField('Title, client or notes', 'zzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test("editing a project does not re-render another project's card", async () => {
  // React gives a host element a new props object on each render.
  const getCardProps = () => screen.getByText('Kissa Hinata').props;
  const initialProps = getCardProps();

  await pressButton(/Brand site redesign/);
  await pressButton('Mark as invoiced');
  await pressButton('Back');

  expect(getCardProps()).toBe(initialProps);
});
