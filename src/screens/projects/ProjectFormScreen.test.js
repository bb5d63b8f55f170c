import {fireEvent, screen} from '@testing-library/react-native';
import {buildClient} from '~dev/datasets/recordBuilders';
import {renderApp} from '~test/renderApp';
import {
  confirmPicker,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '~test/userActions';

async function openFilledForm(clients = [buildClient()]) {
  const services = await renderApp({collections: {client: clients}});
  await pressButton('Add project');
  await fillField('Title', 'Spring catalogue');
  await fillField('Amount excl. tax', '１００，０００円');
  return services;
}

test('a project goes from order to paid and is still there after a relaunch', async () => {
  const services = await openFilledForm([]);
  await pressButton('Client, Add client');
  await fillField('Name', 'Minato Foods');
  await pressButton('Save client');
  await pressButton('Save project');
  await pressButton(/Send invoice/);
  for (const label of [
    'Start work',
    'Mark as delivered',
    'Mark as invoiced',
    'Mark as paid',
  ]) {
    await pressButton(label);
  }

  screen.unmount();
  await renderApp({services});
  await openTab('Projects');

  expect(
    screen.getByRole('button', {name: /Spring catalogue/}),
  ).toHaveTextContent(/Minato Foods.*Paid 15 Jan.*¥100,000/);
});

test('shows the total with tax while the amount is typed', async () => {
  await openFilledForm();

  await fillField('Amount excl. tax', '12345');

  expect(screen.getByText('¥13,579 with tax (estimate)')).toBeOnTheScreen();
});

test("a project inherits the chosen client's withholding switch", async () => {
  await openFilledForm([
    buildClient(),
    buildClient({name: 'Kumo Media', isWithholdingEnabled: true}),
  ]);

  await pressButton('Client, Choose a client');
  await pressControl('radio', /Kumo Media/);

  expect(
    screen.getByText('¥10,210 withheld, ¥99,790 paid to you'),
  ).toBeOnTheScreen();
});

test('the suggested payment date fills the field in one tap', async () => {
  await openFilledForm();
  await pressButton('Invoice, Not set');
  await confirmPicker('2027-01-31');

  await pressButton('Use');

  expect(
    screen.getByRole('button', {name: 'Expected payment, 2 Mar 2027'}),
  ).toBeOnTheScreen();
});

test.each([
  ['Title', '　', 'This is required.'],
  ['Title', 'あ'.repeat(81), 'Use 80 characters or fewer.'],
  ['Amount excl. tax', '12万', 'Enter digits only, such as 12000.'],
  ['Amount excl. tax', '100.5', 'Enter whole yen, with no decimals.'],
  ['Amount excl. tax', 'ー1', 'Enter ¥0 or more.'],
  ['Amount excl. tax', '1000000000', 'Enter ¥999,999,999 or less.'],
])('%s keeps %j and names the cause', async (label, text, expectedMessage) => {
  await openFilledForm();
  await fillField(label, text);

  await pressButton('Save project');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

test('a title of 80 characters outside the BMP is saved', async () => {
  await openFilledForm();
  await fillField('Title', '𠮷'.repeat(80));

  await pressButton('Save project');

  expect(screen.getByText('Project added')).toBeOnTheScreen();
});

test('a double tap on Save creates one project', async () => {
  await openFilledForm();
  const saveButton = screen.getByRole('button', {name: 'Save project'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await openTab('Projects');

  expect(
    screen.getAllByRole('button', {name: /Spring catalogue/}),
  ).toHaveLength(1);
});

test('closing asks first, and Keep editing keeps the input', async () => {
  await openFilledForm();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring catalogue');
});

test('Discard closes the form without saving', async () => {
  await openFilledForm();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('From order to payment')).toBeOnTheScreen();
});
