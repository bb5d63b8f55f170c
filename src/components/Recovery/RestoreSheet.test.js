import {act, screen} from '@testing-library/react-native';
import {
  buildClient,
  buildDocument,
  buildExpense,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {acknowledgePush} from '~redux/slices/recordsSlice';
import {persistState} from '~redux/thunks/storageThunks';
import {createSeededServices, launchStore} from '~test/launchStore';
import {renderApp} from '~test/renderApp';
import {seedSnapshot} from '~test/snapshots';
import {openTab, pressButton} from '~test/userActions';

const client = buildClient({id: 'client-1'});
const project = buildProject({id: 'project-1', title: 'Spring catalogue'});
const task = buildTask({title: 'Export print data'});
const COPIED_RECORDS = {
  client: [client],
  project: [project],
  task: [task],
  expense: [buildExpense({memo: 'Stock photos'})],
};
const CURRENT_RECORDS = {
  client: [client],
  project: [
    {...project, amountExTax: 5, status: 'in_progress'},
    buildProject({title: 'Logo touch-up'}),
  ],
  task: [{...task, done: true}],
};

function seedPhone(collections = CURRENT_RECORDS) {
  return createSeededServices({collections});
}

async function openSheet(services) {
  await seedSnapshot(services, COPIED_RECORDS);
  await renderApp({services});
  await openTab('Settings');
  await pressButton(/Recovery/);
  await pressButton(/Manual/);
  return services;
}

async function hasNewerProject() {
  await openTab('Projects');
  return screen.queryByText('Logo touch-up') !== null;
}

test('names what comes back, what changes back and what is removed', async () => {
  await openSheet(await seedPhone());

  const getRow = name => screen.getByRole('button', {name});
  expect(getRow(/1 comes back/)).toHaveTextContent(/Expense: Stock photos$/);
  expect(getRow(/2 change back/)).toHaveTextContent(
    /Project: Spring catalogue, and 1 more$/,
  );
  expect(getRow(/1 is removed/)).toHaveTextContent(/Project: Logo touch-up$/);
});

test('lists each changed record with what differs', async () => {
  await openSheet(await seedPhone());

  await pressButton(/2 change back/);

  expect(screen.getByText('Project · Amount, Status')).toBeOnTheScreen();
  expect(screen.getByText('Export print data')).toBeOnTheScreen();
});

test('lists a changed task with its project', async () => {
  await openSheet(await seedPhone());

  await pressButton(/2 change back/);

  expect(
    screen.getByText('Task · Status · Spring catalogue'),
  ).toBeOnTheScreen();
});

test('warns when a sent document is affected', async () => {
  const document = buildDocument({status: 'sent'});

  await openSheet(await seedPhone({...CURRENT_RECORDS, document: [document]}));

  expect(screen.getByText(/1 document that you have sent/)).toBeOnTheScreen();
});

test('says that other phones change too once this phone has synced', async () => {
  const {store, services} = await launchStore({collections: CURRENT_RECORDS});
  store.dispatch(acknowledgePush({userId: 'user-1', envelopes: []}));
  await store.dispatch(persistState());

  await openSheet(services);

  expect(screen.getByText(/other phones/)).toBeOnTheScreen();
});

test('does not mention other phones before the first sync', async () => {
  await openSheet(await seedPhone());

  expect(screen.queryByText(/other phones/)).toBeNull();
});

test('offers no restore of a copy that equals the current data', async () => {
  await openSheet(await seedPhone(COPIED_RECORDS));

  expect(screen.getByText(/same as your data now/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Restore'})).toBeNull();
});

test('Cancel changes nothing', async () => {
  await openSheet(await seedPhone());

  await pressButton('Cancel');

  expect(await hasNewerProject()).toBe(true);
});

test('Restore replaces the data', async () => {
  await openSheet(await seedPhone());

  await pressButton('Restore');

  expect(await hasNewerProject()).toBe(false);
});

test('Restore adds a before-restore copy to the list', async () => {
  await openSheet(await seedPhone());

  await pressButton('Restore');

  expect(screen.getByText(/Before restore · 2 projects/)).toBeOnTheScreen();
});

test('Undo brings the replaced data back', async () => {
  await openSheet(await seedPhone());
  await pressButton('Restore');

  await pressButton('Undo');

  expect(await hasNewerProject()).toBe(true);
});

test('a failed Undo can be retried', async () => {
  const {databases} = await openSheet(await seedPhone());
  await pressButton('Restore');
  databases.state.update({isWriteFailing: true});
  await pressButton('Undo');
  databases.state.update({isWriteFailing: false});

  await pressButton('Retry');

  expect(await hasNewerProject()).toBe(true);
});

test('a restore that fails on a full disk says so and can be repeated', async () => {
  const {fileSystem} = await openSheet(await seedPhone());
  fileSystem.state.update({isDiskFull: true});

  await pressButton('Restore');

  expect(screen.getByText(/storage is full.*not changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeEnabled();
});

test('cannot be closed while the restore runs', async () => {
  const {device, fileSystem} = await openSheet(await seedPhone());
  jest.spyOn(fileSystem, 'moveFile').mockReturnValue(new Promise(() => {}));
  await pressButton('Restore');

  act(() => device.pressBackButton());

  expect(screen.getByRole('button', {name: 'Restore'})).toBeBusy();
});
