import {screen} from '@testing-library/react-native';
import {buildDocument} from '~dev/datasets/recordBuilders';
import {renderProjectDocuments} from '~test/renderDocuments';
import {pressButton} from '~test/userActions';

test('lists a document with its type, date, amount and status', async () => {
  await renderProjectDocuments({documents: [buildDocument({status: 'sent'})]});

  expect(screen.getByRole('button', {name: /I-2027-001/})).toHaveTextContent(
    /Invoice · 10 Jan.*¥110,000.*Sent/,
  );
});

test('flags both of two sent documents with one number', async () => {
  await renderProjectDocuments({
    documents: [
      buildDocument({status: 'sent'}),
      buildDocument({status: 'sent'}),
    ],
  });

  expect(screen.getAllByText(/Duplicate number/)).toHaveLength(2);
});

test('does not flag the number of a deleted document', async () => {
  await renderProjectDocuments({
    documents: [buildDocument(), buildDocument({deletedAt: Date.now()})],
  });

  expect(screen.queryByText(/Duplicate number/)).toBeNull();
});

test('tells a free user what documents offer', async () => {
  await renderProjectDocuments({plan: 'free'});

  expect(
    screen.getByText(/quote or invoice PDF in two taps/),
  ).toBeOnTheScreen();
});

test.each(['Create quote', 'Create invoice', 'See Pro'])(
  '%s takes a free user to the Paywall',
  async name => {
    await renderProjectDocuments({plan: 'free'});

    await pressButton(name);

    expect(
      screen.getByRole('button', {name: 'Restore purchases'}),
    ).toBeOnTheScreen();
  },
);
