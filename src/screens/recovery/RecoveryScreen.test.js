import {fireEvent, screen} from '@testing-library/react-native';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {raiseSnapshotVersion, truncateSnapshot} from '~dev/storageFaults';
import {TEST_NOW} from '~test/clock';
import {createSeededServices} from '~test/launchStore';
import {advanceTime, renderApp} from '~test/renderApp';
import {seedSnapshots} from '~test/snapshots';
import {openTab, pressButton} from '~test/userActions';

const collections = {
  client: [buildClient({id: 'client-1'})],
  project: [buildProject()],
};

async function openRecovery(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  await pressButton(/Recovery/);
  return services;
}

function getCopyRows() {
  return screen.getAllByRole('button', {name: /KB$/});
}

test('Settings shows the time of the last copy', async () => {
  await renderApp({collections});

  await openTab('Settings');

  expect(screen.getByText('Last copy: Today, 8:02')).toBeOnTheScreen();
});

test('Settings shows that the daily copy failed', async () => {
  const services = await createSeededServices({collections});
  services.fileSystem.state.update({isDiskFull: true});
  await renderApp({services});

  await openTab('Settings');

  expect(screen.getByText('The last copy was not saved')).toBeOnTheScreen();
});

test('a fresh install explains when copies are made', async () => {
  await openRecovery();

  expect(screen.getByText('Copies are made for you')).toBeOnTheScreen();
});

test('a copy shows when, why, its contents and its size', async () => {
  await openRecovery({collections});

  expect(getCopyRows()[0]).toHaveTextContent(
    'Today, 8:02Daily · 1 project · 1 KB',
  );
});

test('Back up now with ten copies keeps ten and drops the oldest', async () => {
  const services = await createSeededServices();
  jest.setSystemTime(new Date('2027-01-04T09:30:00+09:00'));
  await seedSnapshots(services, 1);
  jest.setSystemTime(new Date('2027-01-14T21:40:00+09:00'));
  await seedSnapshots(services, 9);
  jest.setSystemTime(TEST_NOW);
  await openRecovery({services});
  expect(getCopyRows()[9]).toHaveTextContent(/Mon 4 Jan, 9:30/);

  await pressButton('Back up now');

  expect(getCopyRows()).toHaveLength(10);
  expect(getCopyRows()[0]).toHaveTextContent(/Today, 8:02/);
  expect(screen.queryByText('Mon 4 Jan, 9:30')).toBeNull();
});

test('a double tap on Back up now makes one copy', async () => {
  await openRecovery();
  const button = screen.getByRole('button', {name: 'Back up now'});

  fireEvent.press(button);
  await advanceTime(100);
  fireEvent.press(button);
  await advanceTime(100);

  expect(getCopyRows()).toHaveLength(1);
});

test('a full disk is named as the cause of a failed backup', async () => {
  const {fileSystem} = await openRecovery({collections});
  fileSystem.state.update({isDiskFull: true});

  await pressButton('Back up now');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Copy saved')).toBeNull();
});

test('a successful backup clears the earlier failure', async () => {
  const {fileSystem} = await openRecovery({collections});
  fileSystem.state.update({isDiskFull: true});
  await pressButton('Back up now');
  fileSystem.state.update({isDiskFull: false});

  await pressButton('Back up now');

  expect(screen.getByText('Copy saved')).toBeOnTheScreen();
  expect(screen.queryByText(/storage is full/)).toBeNull();
});

test('a list that failed to load can be retried', async () => {
  const {fileSystem} = await renderApp({collections});
  await openTab('Settings');
  jest.spyOn(fileSystem, 'listFiles').mockRejectedValueOnce(new Error('EIO'));
  await pressButton(/Recovery/);

  await pressButton('Retry');

  expect(getCopyRows()).toHaveLength(1);
});

test.each([
  ['Damaged', truncateSnapshot, /damaged or incomplete/],
  ['From a newer version', raiseSnapshotVersion, /Update the app/],
])(
  'a copy marked "%s" is refused with the reason',
  async (mark, injectFault, reason) => {
    const services = await createSeededServices({collections});
    await seedSnapshots(services, 1);
    await injectFault(services);
    await openRecovery({services});

    await pressButton(new RegExp(mark));

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Restore'})).toBeNull();
  },
);
