import {createHash} from 'node:crypto';
import range from 'lodash/range';
import {buildClient, buildExpense} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {buildCollections} from '~test/snapshots';
import {listSnapshots} from './snapshotDirectory';
import {readSnapshotFile, writeSnapshotFile} from './snapshotFile';

const client = buildClient({name: '株式会社髙﨑 𠮷', notes: 'a\nb\u2028"c"\\'});

let fileSystem;
let path;

beforeEach(() => {
  fileSystem = createFakeServices().fileSystem;
  path = `${fileSystem.cacheDirectory}/backups/upload.jsonl`;
});

/** Resolves to the text of the file. */
async function writeRecords(batch) {
  await writeSnapshotFile(fileSystem, path, {
    collections: buildCollections(batch),
    reason: 'manual',
  });
  return fileSystem.readJson(path);
}

async function getErrorCode(text) {
  const downloadPath = `${fileSystem.cacheDirectory}/download.jsonl`;
  await fileSystem.writeJson(downloadPath, text);
  return readSnapshotFile(fileSystem, downloadPath).then(
    () => null,
    error => error.code,
  );
}

test('reads back the records that were written, in order', async () => {
  const batch = {
    client: [client],
    expense: range(600).map(() => buildExpense()),
  };
  await writeRecords(batch);

  const {collections} = await readSnapshotFile(fileSystem, path);

  expect(collections).toEqual(buildCollections(batch));
});

test('writes only ASCII', async () => {
  expect(await writeRecords({client: [client]})).toMatch(/^[ -~\n]+$/);
});

test('ends with the SHA-256 of the preceding lines', async () => {
  const text = await writeRecords({client: [client]});
  const lastLineStart = text.lastIndexOf('\n') + 1;

  expect(JSON.parse(text.slice(lastLineStart)).checksum).toBe(
    createHash('sha256').update(text.slice(0, lastLineStart)).digest('hex'),
  );
});

test('replaces an earlier file at the same path', async () => {
  await writeRecords({client: [client]});
  await writeRecords({});

  const {collections} = await readSnapshotFile(fileSystem, path);

  expect(collections.client).toEqual([]);
});

test('adds nothing to the kept snapshots', async () => {
  await writeRecords({client: [client]});

  expect(await listSnapshots(fileSystem)).toEqual([]);
});

test('leaves no temporary file after a read', async () => {
  await writeRecords({client: [client]});

  await readSnapshotFile(fileSystem, path);

  expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
});

test('refuses the file truncated at any length', async () => {
  const text = await writeRecords({client: [client]});

  for (const length of range(text.length)) {
    expect(await getErrorCode(text.slice(0, length))).toBe('damaged');
  }
});

test('refuses a changed digit that leaves the record valid', async () => {
  const text = await writeRecords({expense: [buildExpense({amount: 1000})]});

  expect(await getErrorCode(text.replace(':1000,', ':9000,'))).toBe('damaged');
});

test('refuses a file that lacks a whole line', async () => {
  const text = await writeRecords({
    client: [client],
    expense: [buildExpense()],
  });

  expect(await getErrorCode(text.replace(/\n.*/, ''))).toBe('damaged');
});

test('refuses an invalid record under a correct checksum', async () => {
  const expense = buildExpense({receiptPath: '../outside.jpg'});

  expect(await getErrorCode(await writeRecords({expense: [expense]}))).toBe(
    'damaged',
  );
});

test('refuses a file of another kind', async () => {
  expect(await getErrorCode('<html>Wi-Fi sign-in</html>')).toBe('damaged');
});

test('recognizes a newer format from its first line alone', async () => {
  const text =
    '{"format":"shimebi-snapshot","formatVersion":2}\nunknown layout';

  expect(await getErrorCode(text)).toBe('newerVersion');
});

test('reports a missing file as unreadable', async () => {
  await expect(readSnapshotFile(fileSystem, path)).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test('does not report a whole file as damaged when the disk is full', async () => {
  await writeRecords({client: [client]});
  fileSystem.state.update({isDiskFull: true});

  await expect(readSnapshotFile(fileSystem, path)).rejects.toMatchObject({
    code: 'diskFull',
  });
});
