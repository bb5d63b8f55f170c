import {fireEvent, screen} from '@testing-library/react-native';
import {buildDocument, buildDocumentLine} from '~dev/datasets/recordBuilders';
import {advanceTime} from '~test/renderApp';
import {renderNewInvoice, renderProjectDocuments} from '~test/renderDocuments';
import {pressButton} from '~test/userActions';

async function sendSmallerInvoice() {
  const lines = [buildDocumentLine({unitPrice: 80000})];
  await renderProjectDocuments({documents: [buildDocument({lines})]});
  await pressButton(/I-2027-001/);
  await pressButton('Mark sent');
}

test('a sent invoice can no longer be edited', async () => {
  await renderNewInvoice();

  await pressButton('Mark sent');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add item'})).toBeNull();
});

test('Undo returns a new invoice to the editor', async () => {
  await renderNewInvoice();
  await pressButton('Mark sent');

  await pressButton('Undo');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('I-2027-001');
});

test('a double tap does not also mark the invoice paid', async () => {
  await renderNewInvoice();

  fireEvent.press(screen.getByRole('button', {name: 'Mark sent'}));
  await advanceTime(100);
  await pressButton('Mark paid');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('an undelivered project becomes invoiced after a question', async () => {
  await renderNewInvoice({status: 'in_progress'});
  await pressButton('Mark sent');

  await pressButton('Mark delivered and sent');
  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Invoiced'})).toBeOnTheScreen();
});

test('a quote is sent without a question', async () => {
  await renderProjectDocuments({status: 'ordered'});
  await pressButton('Create quote');

  await pressButton('Mark sent');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a second invoice replaces the first after a question', async () => {
  await renderNewInvoice({
    status: 'invoiced',
    documents: [buildDocument({status: 'sent'})],
  });
  await pressButton('Mark sent');

  await pressButton('Void it and mark this sent');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: /I-2027-001/})).toHaveTextContent(
    /Void/,
  );
  expect(screen.getByRole('button', {name: /I-2027-002/})).toHaveTextContent(
    /Sent/,
  );
});

test.each([
  ['Update to ¥80,000', '+ ¥8,000 tax'],
  ['Keep ¥100,000', '+ ¥10,000 tax'],
])('after "%s", the project shows %s', async (choice, expectedText) => {
  await sendSmallerInvoice();

  await pressButton(choice);
  await pressButton('Back');

  expect(screen.getByText(expectedText, {exact: false})).toBeOnTheScreen();
});

test('cancelling a question leaves the draft unsent', async () => {
  await sendSmallerInvoice();

  await pressButton('Cancel');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});
