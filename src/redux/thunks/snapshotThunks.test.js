import {buildSampleDataset} from '~dev/datasets/sampleDataset';
import {resolveSnapshotPath} from '~services/snapshots/snapshotDirectory';
import {readSnapshotFile} from '~services/snapshots/snapshotFile';
import {launchStore} from '~test/launchStore';
import {takeSnapshot} from './snapshotThunks';

test('a snapshot holds every record', async () => {
  const collections = buildSampleDataset('2027-01-15', 'ja');
  const {store, services} = await launchStore({collections});

  const {filePath} = await store.dispatch(takeSnapshot('manual'));

  const path = resolveSnapshotPath(services.fileSystem, filePath);
  const snapshot = await readSnapshotFile(services.fileSystem, path);
  expect(snapshot.collections).toEqual(collections);
});
