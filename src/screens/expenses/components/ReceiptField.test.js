import {fireEvent, screen} from '@testing-library/react-native';
import {buildExpense} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createMemoryDisk} from '~dev/fakes/memoryDisk';
import receiptPhoto from '~dev/fakes/receiptPhoto.json';
import {listReceiptPaths} from '~services/receiptFiles';
import {reenterForeground} from '~test/lifecycle';
import {advanceTime, renderApp} from '~test/renderApp';
import {fillField, openTab, pressButton} from '~test/userActions';

const PHOTO_SOURCE = {uri: `data:image/jpeg;base64,${receiptPhoto.base64}`};

async function renderFilledForm(options) {
  const services = await renderApp(options);
  await openTab('Expenses');
  await pressButton('New expense');
  await fillField('Amount', '3420');
  await fillField('Memo', 'Paper');
  return services;
}

async function saveWithReceipt() {
  await pressButton('Take photo');
  await pressButton('Save expense');
}

function getExpenseRow() {
  return screen.getByRole('button', {name: /Paper/});
}

function getPhoto() {
  return screen.getByLabelText('Receipt photo');
}

test('the form opens neither camera nor library by itself', async () => {
  const {imagePicker} = await renderFilledForm();

  expect(imagePicker.state.getValue().lastSource).toBeNull();
});

test.each([
  ['Take photo', 'camera'],
  ['Choose photo', 'library'],
])('%s opens the %s', async (label, source) => {
  const {imagePicker} = await renderFilledForm();

  await pressButton(label);

  expect(imagePicker.state.getValue().lastSource).toBe(source);
});

test('the list marks an expense that has a receipt', async () => {
  await renderFilledForm();

  await saveWithReceipt();

  expect(getExpenseRow()).toHaveTextContent(/Receipt/);
});

test('a saved receipt opens full screen', async () => {
  await renderFilledForm();
  await saveWithReceipt();

  await pressButton(/Paper/);
  await pressButton('View receipt');

  expect(screen.getByRole('heading', {name: 'Receipt'})).toBeOnTheScreen();
  expect(getPhoto()).toHaveProp('source', PHOTO_SOURCE);
});

test('a receipt still opens after the documents directory has moved', async () => {
  const disk = createMemoryDisk();
  await renderFilledForm({
    services: createFakeServices({disk, containerPath: '/build-1'}),
  });
  await saveWithReceipt();
  screen.unmount();

  await renderApp({
    services: createFakeServices({disk, containerPath: '/build-2'}),
  });
  await openTab('Expenses');
  await pressButton(/Paper/);

  expect(getPhoto()).toHaveProp('source', PHOTO_SOURCE);
});

test('an unsaved photo survives the cleanup on returning to the app', async () => {
  const services = await renderFilledForm();
  await pressButton('Take photo');

  await reenterForeground(services);

  expect(await listReceiptPaths(services.fileSystem)).toHaveLength(1);
});

test('the photo of a discarded form is cleaned up', async () => {
  const services = await renderFilledForm();
  await pressButton('Take photo');
  await pressButton('Close');
  await pressButton('Discard');

  await reenterForeground(services);

  expect(await listReceiptPaths(services.fileSystem)).toEqual([]);
});

test('an expense restored after its purge shows its receipt', async () => {
  const services = await renderFilledForm();
  await saveWithReceipt();
  await openTab('Settings');
  await pressButton(/Recovery/);
  await pressButton('Back up now');
  await openTab('Expenses');
  await pressButton(/Paper/);
  await pressButton('Delete expense');
  jest.setSystemTime(new Date('2027-02-20T09:00:00+09:00'));
  await reenterForeground(services);

  await openTab('Settings');
  await pressButton(/Manual/);
  await pressButton('Restore');
  await openTab('Expenses');
  await pressButton('Previous month');
  await pressButton(/Paper/);

  expect(getPhoto()).toHaveProp('source', PHOTO_SOURCE);
});

test('a replacement is a new file, so that snapshots keep the old photo', async () => {
  const {fileSystem} = await renderFilledForm();
  await saveWithReceipt();

  await pressButton(/Paper/);
  await pressButton('Replace');
  await saveWithReceipt();

  expect(await listReceiptPaths(fileSystem)).toHaveLength(2);
});

test('a receipt can be removed', async () => {
  await renderFilledForm();
  await saveWithReceipt();

  await pressButton(/Paper/);
  await pressButton('Remove');
  await pressButton('Save expense');

  expect(getExpenseRow()).not.toHaveTextContent(/Receipt/);
});

test('a new photo is not discarded without a question', async () => {
  await renderApp();
  await openTab('Expenses');
  await pressButton('New expense');
  await pressButton('Take photo');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('Save while the photo is still loading', () => {
  async function saveDuringPick(imagePicker, pickResult) {
    imagePicker.pickImage = () =>
      new Promise(resolve => setTimeout(() => resolve(pickResult), 5000));
    await pressButton('Choose photo');
    await pressButton('Save expense');
    await advanceTime(5000);
  }

  test('waits for the photo', async () => {
    const {imagePicker} = await renderFilledForm();

    await saveDuringPick(imagePicker, await imagePicker.pickImage('library'));

    expect(getExpenseRow()).toHaveTextContent(/Receipt/);
  });

  test('says so if the photo then fails', async () => {
    const {imagePicker} = await renderFilledForm();

    await saveDuringPick(imagePicker, {status: 'failed'});

    expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
  });
});

test.each([
  ['denied', /No access to the camera/],
  ['cancelledOrDenied', /If the camera stayed black/],
  ['unavailable', /camera is not available/],
  ['failed', /could not be added/],
])('explains a pick that ends as %s', async (status, message) => {
  const {imagePicker} = await renderFilledForm();
  imagePicker.state.update({status});

  await pressButton('Take photo');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('says so when the photo cannot be copied', async () => {
  const {fileSystem} = await renderFilledForm();
  fileSystem.state.update({isDiskFull: true});

  await pressButton('Take photo');

  expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
});

test.each([
  ['permission is denied', 'imagePicker', {status: 'denied'}],
  ['the copy fails', 'fileSystem', {isDiskFull: true}],
])('saves without a photo when %s', async (description, serviceName, state) => {
  const services = await renderFilledForm();
  services[serviceName].state.update(state);

  await saveWithReceipt();

  expect(getExpenseRow()).toHaveTextContent(/¥3,420$/);
});

test('a denied permission leads to the system settings', async () => {
  const {imagePicker, linking} = await renderFilledForm();
  imagePicker.state.update({status: 'denied'});
  await pressButton('Take photo');

  await pressButton('Settings');

  expect(linking.state.getValue().openedUrl).toBe('app-settings:');
});

test('says when the photo is not on this phone', async () => {
  const expense = buildExpense({memo: 'Paper', receiptPath: 'receipts/a.jpg'});
  await renderApp({collections: {expense: [expense]}});
  await openTab('Expenses');

  await pressButton(/Paper/);

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});

test('says when the photo cannot be decoded', async () => {
  await renderFilledForm();
  await pressButton('Take photo');

  fireEvent(getPhoto(), 'error');

  expect(screen.getByText('This photo cannot be opened')).toBeOnTheScreen();
});
