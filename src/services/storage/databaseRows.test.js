import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import {DATASET_SIZES} from '~dev/datasets/generatedDataset';
import {
  buildClient,
  buildDocument,
  buildDocumentLine,
  buildExpense,
  buildProfile,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {MAX_YEN} from '~domain/money';
import {RECORD_TYPES} from '~domain/records';
import {MAX_LINE_COUNT} from '~domain/schemas/document';
import {parseRecord} from '~domain/schemas/record';
import {createRecordsState} from '~redux/slices/recordsSlice';
import {buildCollections} from '~test/snapshots';
import {buildChangedRows, CHUNK_SIZES, readState} from './databaseRows';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_KEY_COUNT = 999;

/** JSON takes 6 bytes for a control character, more than for any other. */
function buildText(length) {
  return '\u0001'.repeat(length);
}

const id = 'x'.repeat(64);
const name = buildText(60);
const notes = buildText(1000);
const profile = buildProfile({
  businessName: name,
  ownerName: name,
  address: notes,
  bankDetails: notes,
  registrationNumber: 'T1234567890123',
});
const client = buildClient({
  id,
  name,
  contactName: name,
  email: `${'a'.repeat(249)}@a.jp`,
  address: notes,
  notes,
});
const line = buildDocumentLine({
  id,
  description: buildText(200),
  quantity: 9999998.999,
  unitPrice: -MAX_YEN,
});
const LARGEST_RECORDS = {
  profile,
  client,
  project: buildProject({id, clientId: id, title: buildText(80), notes}),
  task: buildTask({id, projectId: id, title: buildText(100)}),
  document: {
    ...buildDocument({id, projectId: id, issuer: profile, recipient: client}),
    number: buildText(30),
    subject: buildText(80),
    lines: Array(MAX_LINE_COUNT).fill(line),
    notes,
  },
  expense: buildExpense({
    id,
    projectId: id,
    memo: notes,
    receiptPath: `receipts/${id}.jpg`,
  }),
};

function buildState(batch) {
  return {records: createRecordsState(buildCollections(batch))};
}

test.each(RECORD_TYPES)('the largest valid %s chunk is under 2 MB', type => {
  const record = parseRecord(type, LARGEST_RECORDS[type]);
  const state = buildState({[type]: Array(CHUNK_SIZES[type]).fill(record)});

  const rows = buildChangedRows(state, null);

  expect(Buffer.byteLength(rows[`${type}.0`])).toBeLessThan(MAX_ROW_BYTES);
});

test('ten times five years of records fit one atomic write', () => {
  const state = buildState(
    mapValues(buildCollections(), (records, type) =>
      Array(DATASET_SIZES.tenTimes[type] ?? 1).fill({id: 'id'}),
    ),
  );

  const keyCount = Object.keys(buildChangedRows(state, null)).length;

  expect(keyCount).toBeLessThanOrEqual(MAX_BATCH_KEY_COUNT);
});

test('reads a database with more rows than one query accepts', async () => {
  const database = createFakeServices().databases.openDatabase('test');
  const documents = range(1200 * CHUNK_SIZES.document).map(index => ({
    id: index,
  }));
  const halfState = buildState({
    document: documents.slice(0, documents.length / 2),
  });
  const state = buildState({document: documents});
  await database.setMany(buildChangedRows(halfState, null));
  await database.setMany(buildChangedRows(state, halfState));

  expect(await readState(database)).toEqual(state);
});
