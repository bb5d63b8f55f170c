import fc from 'fast-check';
import {
  buildClient,
  buildDocument,
  buildExpense,
  buildProfile,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {PROFILE_ID, RECORD_TYPES} from '~domain/records';
import {parseRecord} from '~domain/schemas/record';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {purgeTombstones, saveRecords} from '~redux/slices/recordsSlice';
import {TEST_NOW} from '~test/clock';
import {launchStore} from '~test/launchStore';
import {getContent, getStoreContent, runRestore} from '~test/snapshots';
import {undoRestore} from './restoreThunks';
import {takeSnapshot} from './snapshotThunks';

const PROPERTY_OPTIONS = {seed: 20270115, numRuns: 200};
const DAY_MS = 24 * 60 * 60 * 1000;

const RECORD_BUILDERS = {
  profile: ({text}) => buildProfile({businessName: text}),
  client: ({text}) => buildClient({name: text}),
  project: ({text, number}) => buildProject({title: text, amountExTax: number}),
  task: ({text, number}) => buildTask({title: text, sortOrder: number}),
  document: ({text, number, isSent}) =>
    buildDocument({
      subject: text,
      number: `I-2027-00${number}`,
      status: isSent ? 'sent' : 'draft',
    }),
  expense: ({text, number}) => buildExpense({memo: text, amount: number}),
};

/** One write. Few ids, so that edits often rewrite, delete or undelete a record; a clock that jumps both ways, so that tombstones expire. */
const editArbitrary = fc.record({
  type: fc.constantFrom(...RECORD_TYPES),
  idIndex: fc.nat(2),
  text: fc
    .string({unit: 'binary', minLength: 1, maxLength: 20})
    .filter(text => text.trim() !== ''),
  number: fc.integer({min: 1, max: 9}),
  isSent: fc.boolean(),
  isDeleted: fc.constantFrom(false, false, true),
  dayOffset: fc.integer({min: -60, max: 60}),
});
const editsArbitrary = fc.array(editArbitrary, {maxLength: 30, size: 'max'});

beforeEach(() => jest.useFakeTimers({now: TEST_NOW}));

function applyEdit(store, edit) {
  const {type, idIndex, isDeleted, dayOffset} = edit;
  jest.setSystemTime(TEST_NOW.getTime() + dayOffset * DAY_MS);
  const record = parseRecord(type, {
    ...RECORD_BUILDERS[type](edit),
    id: type === 'profile' ? PROFILE_ID : `${type}-${idIndex}`,
    createdAt: 0,
    deletedAt: isDeleted ? Date.now() : null,
  });
  store.dispatch(saveRecords({[type]: [record]}));
  store.dispatch(purgeTombstones());
}

/** Runs random edits, a snapshot, more random edits and a restore, and passes the result to `checkResult`. */
function assertAfterRestore(checkResult) {
  async function runHistory(earlierEdits, laterEdits) {
    const {store, services} = await launchStore();
    earlierEdits.forEach(edit => applyEdit(store, edit));
    const snapshotted = selectCollections(store.getState());
    const summary = await store.dispatch(takeSnapshot('manual'));
    laterEdits.forEach(edit => applyEdit(store, edit));
    const edited = selectCollections(store.getState());
    const undoState = await runRestore({store, services}, summary);
    await checkResult({store, services, snapshotted, edited, undoState});
  }
  return fc.assert(
    fc.asyncProperty(editsArbitrary, editsArbitrary, runHistory),
    PROPERTY_OPTIONS,
  );
}

test('a restore gives back the content of the snapshot', () =>
  assertAfterRestore(async ({services, snapshotted}) => {
    const {store} = await launchStore({services});

    expect(getStoreContent(store)).toEqual(getContent(snapshotted));
  }));

test('Undo gives back the edits', () =>
  assertAfterRestore(async ({store, services, edited, undoState}) => {
    await store.dispatch(undoRestore(undoState));

    const relaunched = await launchStore({services});
    expect(getStoreContent(relaunched.store)).toEqual(getContent(edited));
  }));

test('a restore forgets no number of a sent document', () =>
  assertAfterRestore(({store, edited}) => {
    const sentDocuments = edited.document.filter(
      ({status}) => status === 'sent',
    );
    const {document: documents} = selectCollections(store.getState());

    expect(documents.map(({number}) => number)).toEqual(
      expect.arrayContaining(sentDocuments.map(({number}) => number)),
    );
  }));
