import {
  buildDocument,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {parseRecord} from './schemas/record';
import {buildPurgeBatch} from './tombstones';

const DELETED_AT = Date.UTC(2027, 0, 1);
const PURGE_TIME = Date.UTC(2027, 0, 31);
const deletion = {updatedAt: DELETED_AT + 2, deletedAt: DELETED_AT};

test('keeps only the id and timestamps of a record deleted 30 days ago', () => {
  const expense = buildExpense({id: 'expense-1', memo: 'Taxi', ...deletion});

  expect(buildPurgeBatch({expense: [expense]}, PURGE_TIME)).toEqual({
    expense: [{id: 'expense-1', ...deletion, isPurged: true}],
  });
});

test('skips a record deleted less than 30 days ago', () => {
  const collections = {expense: [buildExpense(deletion)]};

  expect(buildPurgeBatch(collections, PURGE_TIME - 1)).toEqual({expense: []});
});

test('skips a live record of any age', () => {
  const collections = {expense: [buildExpense({updatedAt: 0})]};

  expect(buildPurgeBatch(collections, PURGE_TIME)).toEqual({expense: []});
});

test('skips a record that is already purged', () => {
  const purgedCollections = buildPurgeBatch(
    {expense: [buildExpense(deletion)]},
    PURGE_TIME,
  );

  expect(buildPurgeBatch(purgedCollections, PURGE_TIME)).toEqual({expense: []});
});

test('keeps the parent id of a child record', () => {
  const project = buildProject({clientId: 'client-7', ...deletion});

  const batch = buildPurgeBatch({project: [project]}, PURGE_TIME);

  expect(batch.project[0].clientId).toBe('client-7');
});

test('keeps the number of a document', () => {
  const document = buildDocument({number: 'I-2027-003', ...deletion});

  const batch = buildPurgeBatch({document: [document]}, PURGE_TIME);

  expect(batch.document[0].number).toBe('I-2027-003');
});

test('a purged record passes validation unchanged', () => {
  const collections = {document: [buildDocument(deletion)]};

  const [tombstone] = buildPurgeBatch(collections, PURGE_TIME).document;

  expect(parseRecord('document', tombstone)).toEqual(tombstone);
});
