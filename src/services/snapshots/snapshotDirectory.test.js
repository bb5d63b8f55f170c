import {buildExpense, buildProject} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createMemoryDisk} from '~dev/fakes/memoryDisk';
import {raiseSnapshotVersion, truncateSnapshot} from '~dev/storageFaults';
import {openSnapshot, seedSnapshot, seedSnapshots} from '~test/snapshots';
import {
  listSnapshotReceiptPaths,
  listSnapshots,
  pruneSnapshots,
  resolveSnapshotPath,
} from './snapshotDirectory';
import {getIndexPath} from './snapshotIndex';

let disk;
let services;
let fileSystem;

beforeEach(() => {
  disk = createMemoryDisk();
  services = createFakeServices({disk});
  fileSystem = services.fileSystem;
});

function resolveIndexPath({filePath}) {
  return getIndexPath(resolveSnapshotPath(fileSystem, filePath));
}

function seedReceipt(receiptPath, fields) {
  return seedSnapshot(services, {
    expense: [buildExpense({receiptPath, ...fields}), buildExpense()],
  });
}

describe('listSnapshots', () => {
  test('gives the time, reason, size and live record counts', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(1234);
    const projects = [buildProject(), buildProject({deletedAt: 5})];
    const {filePath} = await seedSnapshot(
      services,
      {project: projects},
      'daily',
    );
    const text = await fileSystem.readJson(
      resolveSnapshotPath(fileSystem, filePath),
    );

    expect(await listSnapshots(fileSystem)).toMatchObject([
      {
        createdAt: 1234,
        reason: 'daily',
        sizeBytes: text.length,
        recordCounts: {project: 1, expense: 0},
        errorCode: null,
      },
    ]);
  });

  test('keeps the order of creation after the clock is set back', async () => {
    const first = await seedSnapshot(services, {});
    jest.spyOn(Date, 'now').mockReturnValue(1);
    const second = await seedSnapshot(services, {});

    expect(await listSnapshots(fileSystem)).toEqual([second, first]);
  });

  test('lists only the newest ten after an interrupted prune', async () => {
    const summaries = await seedSnapshots(services, 11);

    expect(await listSnapshots(fileSystem)).toEqual(
      summaries.slice(1).reverse(),
    );
  });

  test('lists snapshots that open after the documents directory moves', async () => {
    await seedSnapshots(services, 1);
    const movedServices = createFakeServices({disk, containerPath: '/moved'});

    const [summary] = await listSnapshots(movedServices.fileSystem);

    const {collections} = await openSnapshot(movedServices, summary);
    expect(collections.client[0].name).toBe('Client 1');
  });

  test('rebuilds a summary whose index is missing', async () => {
    const [summary] = await seedSnapshots(services, 1);
    await fileSystem.removeFile(resolveIndexPath(summary));

    expect(await listSnapshots(fileSystem)).toEqual([summary]);
  });

  test('rebuilds a summary whose index is truncated', async () => {
    const [summary] = await seedSnapshots(services, 1);
    await fileSystem.writeJson(resolveIndexPath(summary), '{"formatVer');

    expect(await listSnapshots(fileSystem)).toEqual([summary]);
  });

  test('marks a truncated snapshot and still gives its time', async () => {
    const [{createdAt}] = await seedSnapshots(services, 1);
    await truncateSnapshot(services);

    expect(await listSnapshots(fileSystem)).toMatchObject([
      {errorCode: 'damaged', createdAt},
    ]);
  });

  test('marks a snapshot from a newer version', async () => {
    await seedSnapshots(services, 1);
    await raiseSnapshotVersion(services);

    expect(await listSnapshots(fileSystem)).toMatchObject([
      {errorCode: 'newerVersion'},
    ]);
  });

  test('lists whole snapshots on a full disk', async () => {
    const summaries = await seedSnapshots(services, 1);
    fileSystem.state.update({isDiskFull: true});

    expect(await listSnapshots(fileSystem)).toEqual(summaries);
  });
});

test('pruning leaves only ten snapshots and their indexes', async () => {
  const [, ...kept] = await seedSnapshots(services, 11);

  await pruneSnapshots(fileSystem);

  const files = await fileSystem.listFiles(
    resolveSnapshotPath(fileSystem, 'snapshots'),
  );
  expect(files.map(({name}) => `snapshots/${name}`)).toEqual(
    kept.flatMap(({filePath}) => [filePath, getIndexPath(filePath)]),
  );
});

describe('listSnapshotReceiptPaths', () => {
  test('collects the receipts of live and deleted expenses in every snapshot', async () => {
    await seedReceipt('receipts/a.jpg');
    await seedReceipt('receipts/b.jpg', {deletedAt: 5});

    expect(await listSnapshotReceiptPaths(fileSystem)).toEqual(
      new Set(['receipts/a.jpg', 'receipts/b.jpg']),
    );
  });

  test('reads only the index', async () => {
    const summary = await seedReceipt('receipts/a.jpg');
    const readJson = jest.spyOn(fileSystem, 'readJson');

    await listSnapshotReceiptPaths(fileSystem);

    expect(readJson.mock.calls).toEqual([[resolveIndexPath(summary)]]);
  });

  test('falls back to the snapshot when its index is missing', async () => {
    await fileSystem.removeFile(
      resolveIndexPath(await seedReceipt('receipts/a.jpg')),
    );

    expect(await listSnapshotReceiptPaths(fileSystem)).toEqual(
      new Set(['receipts/a.jpg']),
    );
  });

  test('rejects when a snapshot cannot be read', async () => {
    await seedReceipt('receipts/a.jpg');
    await raiseSnapshotVersion(services);

    await expect(listSnapshotReceiptPaths(fileSystem)).rejects.toMatchObject({
      code: 'newerVersion',
    });
  });
});
