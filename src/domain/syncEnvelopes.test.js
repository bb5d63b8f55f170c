import times from 'lodash/times';
import {
  buildClient,
  buildDocument,
  buildDocumentLine,
  buildExpense,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {createEmptyCollections, listRecordIds} from './records';
import {buildPushEnvelopes, parseSyncPage} from './syncEnvelopes';

const purgedDocument = {
  id: 'document-1',
  projectId: 'project-1',
  number: 'I-2027-003',
  updatedAt: 5,
  deletedAt: 4,
  isPurged: true,
};

function buildEnvelopes(records) {
  return buildPushEnvelopes(
    {...createEmptyCollections(), ...records},
    listRecordIds(records),
  );
}

function parseEnvelopes(records) {
  return parseSyncPage({userId: 'user-1', cursor: 1, hasMore: false, records})
    .batch;
}

test('pushes only dirty records', () => {
  const collections = {
    ...createEmptyCollections(),
    client: [buildClient({id: 'clean'}), buildClient({id: 'dirty'})],
  };

  expect(buildPushEnvelopes(collections, ['dirty'])).toMatchObject([
    {id: 'dirty'},
  ]);
});

test('pushes live records parents first, then tombstones children first', () => {
  const buildPair = (buildRecord, name) => [
    buildRecord({id: `deleted-${name}`, deletedAt: 1}),
    buildRecord({id: name}),
  ];

  const envelopes = buildEnvelopes({
    task: buildPair(buildTask, 'task'),
    project: buildPair(buildProject, 'project'),
    client: buildPair(buildClient, 'client'),
  });

  expect(envelopes.map(({id}) => id)).toEqual([
    'client',
    'project',
    'task',
    'deleted-task',
    'deleted-project',
    'deleted-client',
  ]);
});

test('pushes at most 1,000 records', () => {
  expect(
    buildEnvelopes({expense: times(1001, () => buildExpense())}),
  ).toHaveLength(1000);
});

test('keeps a push of the largest documents under 4 MB', () => {
  const lines = times(100, () =>
    buildDocumentLine({description: '請'.repeat(200)}),
  );

  const envelopes = buildEnvelopes({
    document: times(100, () => buildDocument({lines})),
  });

  expect(envelopes.length).toBeGreaterThan(0);
  expect(Buffer.byteLength(JSON.stringify(envelopes))).toBeLessThan(4e6);
});

test('a purged document travels as its parent and number, with no data', () => {
  expect(buildEnvelopes({document: [purgedDocument]})).toEqual([
    {
      type: 'document',
      id: 'document-1',
      parentId: 'project-1',
      documentNumber: 'I-2027-003',
      formatVersion: 1,
      updatedAt: 5,
      deletedAt: 4,
      data: null,
    },
  ]);
});

test('an expense has neither a parent nor a document number', () => {
  expect(
    buildEnvelopes({expense: [buildExpense({projectId: 'project-1'})]}),
  ).toMatchObject([{parentId: null, documentNumber: null}]);
});

test.each([
  ['live', buildDocument()],
  ['deleted', buildDocument({deletedAt: 7})],
  ['purged', purgedDocument],
])('a %s record survives the round trip', (state, document) => {
  expect(
    parseEnvelopes(buildEnvelopes({document: [document]})).document,
  ).toEqual([document]);
});

test.each([
  ['an unknown type', {type: 'invoice'}, 'type'],
  ['invalid content', {data: buildExpense({amount: -1})}, 'amount'],
  ['a live record without data', {data: null}, 'deletedAt'],
])('rejects a page with %s', (description, fields, expectedField) => {
  const [envelope] = buildEnvelopes({expense: [buildExpense()]});

  expect(() => parseEnvelopes([{...envelope, ...fields}])).toThrow(
    expectedField,
  );
});
