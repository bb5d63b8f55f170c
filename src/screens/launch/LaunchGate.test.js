import {screen} from '@testing-library/react-native';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {loseDatabase, raiseDatabaseVersion} from '~dev/storageFaults';
import {createSeededServices} from '~test/launchStore';
import {renderApp} from '~test/renderApp';
import {seedSnapshot} from '~test/snapshots';
import {openTab, pressButton} from '~test/userActions';

const client = buildClient({id: 'client-1'});

let services;

beforeEach(async () => {
  services = await createSeededServices({
    collections: {
      client: [client],
      project: [buildProject({title: 'Stored site'})],
    },
  });
});

function seedCopy() {
  return seedSnapshot(services, {
    client: [client],
    project: [buildProject({title: 'Copied site'})],
  });
}

async function relaunchApp() {
  screen.unmount();
  await renderApp({services});
}

async function confirmEmptyStart() {
  await pressButton('Start empty');
  expect(screen.getByText('Start with no data?')).toBeOnTheScreen();
  await pressButton('Start empty');
}

describe('unreadable data', () => {
  beforeEach(() => services.databases.state.update({isReadFailing: true}));

  test('offers Retry, the copies and Start empty', async () => {
    await seedCopy();

    await renderApp({services});

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /1 project/})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start empty'})).toBeOnTheScreen();
  });

  test('points to cloud backup when there are no copies', async () => {
    await renderApp({services});

    expect(screen.getByText(/no copies.*cloud backup/)).toBeOnTheScreen();
  });

  test('opens on Retry once it can be read', async () => {
    await renderApp({services});
    services.databases.state.update({isReadFailing: false});

    await pressButton('Retry');

    await openTab('Projects');
    expect(screen.getByText('Stored site')).toBeOnTheScreen();
  });

  test('says so when Retry fails too', async () => {
    await renderApp({services});

    await pressButton('Retry');

    expect(screen.getByText(/still could not be opened/)).toBeOnTheScreen();
  });
});

describe('copies without a database, as on an iPhone restored from a device backup', () => {
  beforeEach(async () => {
    await seedCopy();
    await loseDatabase(services);
    await renderApp({services});
  });

  test('a restored copy is still there after a relaunch', async () => {
    await pressButton(/Manual/);
    await pressButton('Restore');
    await relaunchApp();

    await openTab('Projects');
    expect(screen.getByText('Copied site')).toBeOnTheScreen();
  });

  test('the restore opens the app and offers no Undo', async () => {
    await pressButton(/Manual/);
    await pressButton('Restore');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();
    expect(screen.getByText('Copy restored')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  test('a failed restore is shown', async () => {
    services.databases.state.update({isWriteFailing: true});

    await pressButton(/Manual/);
    await pressButton('Restore');

    expect(screen.getByText(/Saving to this phone failed/)).toBeOnTheScreen();
  });

  test('Start empty is not asked again after a relaunch', async () => {
    await confirmEmptyStart();
    await relaunchApp();

    expect(screen.getByText('Add your first client')).toBeOnTheScreen();
  });

  test('Start empty keeps the copies', async () => {
    await confirmEmptyStart();

    await openTab('Settings');
    await pressButton(/Recovery/);
    expect(screen.getByText(/Manual · 1 project/)).toBeOnTheScreen();
  });

  test('a failed Start empty is shown', async () => {
    services.databases.state.update({isWriteFailing: true});

    await confirmEmptyStart();

    expect(screen.getByText(/Saving to this phone failed/)).toBeOnTheScreen();
  });
});

test('data from a newer version only asks for an update', async () => {
  await seedCopy();
  await raiseDatabaseVersion(services);

  await renderApp({services});

  expect(screen.getByText('Update Shimebi to continue')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});
