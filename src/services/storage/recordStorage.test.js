import range from 'lodash/range';
import {buildClient, buildExpense} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {loseDatabase} from '~dev/storageFaults';
import {applyBatch} from '~domain/records';
import {createRecordsState} from '~redux/slices/recordsSlice';
import {createCallInterceptor} from '~test/interceptStorage';
import {buildCollections, seedSnapshots} from '~test/snapshots';
import {CHUNK_SIZES} from './databaseRows';
import {createRecordStorage} from './recordStorage';

const expenses = range(2 * CHUNK_SIZES.expense + 1).map(() => buildExpense());
const STATE = {
  records: createRecordsState(
    buildCollections({client: [buildClient()], expense: expenses}),
  ),
  settings: {language: 'ja'},
};

let services;
let interceptNextCall;
let storage;

beforeEach(async () => {
  ({services, interceptNextCall} = createCallInterceptor(createFakeServices()));
  storage = createRecordStorage(services);
  await storage.loadState();
  await storage.saveState(STATE);
});

function updateRecords(fields) {
  return {...STATE, records: {...STATE.records, ...fields}};
}

function editState(batch) {
  return updateRecords({
    collections: applyBatch(STATE.records.collections, batch),
  });
}

function reloadState() {
  return createRecordStorage(services).loadState();
}

async function listWrittenKeys(state) {
  let keys;
  interceptNextCall('setMany', (runCall, [rows]) => {
    keys = Object.keys(rows);
    return runCall();
  });
  await storage.saveState(state);
  return keys;
}

async function failSave(state, {isCommitted}) {
  interceptNextCall('setMany', async runCall => {
    if (isCommitted) {
      await runCall();
    }
    throw new Error('EIO');
  });
  await expect(storage.saveState(state)).rejects.toThrow('EIO');
}

describe('saveState', () => {
  test('stores a state that spans several chunks', async () => {
    expect(await reloadState()).toEqual(STATE);
  });

  test('writes only the chunk of an edited record', async () => {
    const edited = {...expenses[CHUNK_SIZES.expense], amount: 5};

    expect(await listWrittenKeys(editState({expense: [edited]}))).toEqual([
      'manifest',
      'expense.1',
    ]);
  });

  test('writes only the last chunk for a new record', async () => {
    expect(
      await listWrittenKeys(editState({expense: [buildExpense()]})),
    ).toEqual(['manifest', 'expense.2']);
  });

  test('writes only the manifest for a setting', async () => {
    expect(await listWrittenKeys({...STATE, settings: {}})).toEqual([
      'manifest',
    ]);
  });

  test('does not bring back the old rows of an array that shrank and grew', async () => {
    await storage.saveState(updateRecords({dirtyIds: []}));
    await storage.saveState(updateRecords({dirtyIds: ['a']}));

    expect((await reloadState()).records.dirtyIds).toEqual(['a']);
  });

  test('keeps the order of two saves when the first is slow', async () => {
    interceptNextCall('setMany', async runCall => {
      await new Promise(resolve => setImmediate(resolve));
      return runCall();
    });

    await Promise.all([
      storage.saveState({...STATE, settings: {language: 'first'}}),
      storage.saveState({...STATE, settings: {language: 'second'}}),
    ]);

    expect((await reloadState()).settings.language).toBe('second');
  });

  test('includes the changes of a failed save in the next one', async () => {
    const state = editState({expense: [buildExpense()]});
    await failSave(state, {isCommitted: false});

    await storage.saveState(state);

    expect(await reloadState()).toEqual(state);
  });

  test('overwrites the rows of a save that committed but reported a failure', async () => {
    await failSave(editState({expense: [buildExpense()]}), {isCommitted: true});

    await storage.saveState(STATE);

    expect(await reloadState()).toEqual(STATE);
  });

  test('writes nothing before a read has succeeded', async () => {
    await createRecordStorage(services).saveState({...STATE, settings: {}});

    expect(await reloadState()).toEqual(STATE);
  });
});

describe('loadState', () => {
  test.each([
    ['a truncated manifest', {manifest: '{"formatVer'}],
    ['a manifest without chunk counts', {manifest: '{"formatVersion":1}'}],
    ['chunks without a manifest', {manifest: null}],
    ['a missing chunk', {'expense.1': null}],
    ['a truncated chunk', {'expense.1': '[{"id":'}],
  ])('rejects %s', async (description, rows) => {
    await services.databases.openDatabase('shimebi-1').setMany(rows);

    await expect(reloadState()).rejects.toThrow(/JSON|^Row/);
  });

  test('resolves to null when there is neither a database nor a snapshot', async () => {
    await loseDatabase(services);

    expect(await reloadState()).toBeNull();
  });

  test('reports a missing database when snapshots exist', async () => {
    await seedSnapshots(services, 1);
    await loseDatabase(services);

    await expect(reloadState()).rejects.toMatchObject({status: 'missing'});
  });
});

describe('createNextDatabase', () => {
  const nextState = {records: createRecordsState(buildCollections())};

  test('directs later saves and launches to the new database', async () => {
    await storage.createNextDatabase(nextState);
    await storage.saveState({...nextState, settings: {language: 'en'}});

    expect(await reloadState()).toEqual({
      ...nextState,
      settings: {language: 'en'},
    });
  });

  test('stays with the current database if the new one cannot be read back', async () => {
    interceptNextCall('getItem', () => Promise.reject(new Error('EIO')));

    await expect(storage.createNextDatabase(nextState)).rejects.toThrow('EIO');

    expect(await reloadState()).toEqual(STATE);
  });
});
