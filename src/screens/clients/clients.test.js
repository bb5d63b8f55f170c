import {screen} from '@testing-library/react-native';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton, pressControl} from '~test/userActions';

async function editClient() {
  await pressButton(/Kumo Media/);
  await pressButton('Edit');
}

beforeEach(async () => {
  const client = [
    buildClient({id: 'client-1'}),
    buildClient({name: 'Kumo Media', contactName: 'Ken Sato'}),
  ];
  await renderApp({
    collections: {client, project: [buildProject({status: 'invoiced'})]},
  });
  await openTab('Projects');
  await pressButton('Clients');
});

test('search matches the contact person', async () => {
  await pressButton('Search');
  await fillField('Name, contact or e-mail', 'sato');

  expect(screen.getByText('Kumo Media')).toBeOnTheScreen();
  expect(screen.queryByText('Aoba Design')).toBeNull();
});

test("the detail shows the client's projects and what is still owed", async () => {
  await pressButton(/Aoba Design/);

  expect(screen.getByRole('button', {name: /Brand site/})).toBeOnTheScreen();
  expect(screen.getByText('¥110,000')).toBeOnTheScreen();
});

test('a client with a project cannot be deleted', async () => {
  await pressButton(/Aoba Design/);

  await pressButton('Delete client');

  expect(
    screen.getByText(/1 project belongs to this client/),
  ).toBeOnTheScreen();
});

test('a client without projects is deleted after a confirmation', async () => {
  await pressButton(/Kumo Media/);

  await pressButton('Delete client');
  await pressButton('Delete');

  expect(screen.getByText('1 client')).toBeOnTheScreen();
});

test('a preset sets closing terms', async () => {
  await editClient();

  await pressControl('radio', 'By closing day');
  await pressButton(/^Common terms/);
  await pressControl('radio', /Closes on day 20/);
  await pressButton('Save client');

  expect(
    screen.getByText('Closes on day 20, paid on day 20 of the next month'),
  ).toBeOnTheScreen();
});

test('a payment day before the closing day is refused', async () => {
  await editClient();
  await pressControl('radio', 'By closing day');
  await pressButton(/^Payment month/);
  await pressControl('radio', 'Same month');
  await pressButton(/^Payment day/);
  await pressControl('radio', 'Day 28');

  await pressButton('Save client');

  expect(
    screen.getByText(/payment day falls before the closing day/),
  ).toBeOnTheScreen();
});

test('an e-mail address in full-width letters is saved in plain ones', async () => {
  await editClient();

  await fillField('E-mail', ' ｋｅｎ＠ｋｕｍｏ．ｅｘａｍｐｌｅ');
  await pressButton('Save client');

  expect(screen.getByText('ken@kumo.example')).toBeOnTheScreen();
});

test.each([
  ['E-mail', 'ken.kumo.example', 'Enter an address such as name@example.com.'],
  [
    'Days from invoice to payment',
    '121',
    'Enter a whole number from 0 to 120.',
  ],
])('%s refuses %j with the cause', async (label, text, expectedMessage) => {
  await editClient();

  await fillField(label, text);
  await pressButton('Save client');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
