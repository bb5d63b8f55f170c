import {
  buildClient,
  buildExpense,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {listAcknowledgedIds, mergeCollections} from './merge';
import {createEmptyCollections} from './records';

const NAMES = {client: 'Recovered client', project: 'Recovered project'};
const client = buildClient({id: 'client-1', updatedAt: 100});
const project = buildProject({id: 'project-1', updatedAt: 100});
const task = buildTask({id: 'task-1', updatedAt: 100});
const DELETION = {updatedAt: 200, deletedAt: 200};
const purgedProject = {
  ...DELETION,
  id: 'project-1',
  clientId: 'client-1',
  isPurged: true,
};

function buildCollections(records) {
  return {
    ...createEmptyCollections(),
    client: [client],
    project: [project],
    task: [task],
    ...records,
  };
}

function mergeBatch(remoteBatch, localRecords) {
  return mergeCollections(buildCollections(localRecords), remoteBatch, NAMES);
}

test.each([
  [101, 'Remote'],
  [100, 'Remote'],
  [99, 'Aoba Design'],
])(
  'a remote version at %i against a local one at 100 leaves %s',
  (updatedAt, expectedName) => {
    const {collections} = mergeBatch({
      client: [{...client, name: 'Remote', updatedAt}],
    });

    expect(collections.client[0].name).toBe(expectedName);
  },
);

test('returns the same collections when no remote record wins', () => {
  const local = buildCollections();

  const {collections} = mergeCollections(
    local,
    {client: [{...client, updatedAt: 99}]},
    NAMES,
  );

  expect(collections).toBe(local);
});

test('acknowledges only the records that are unchanged since the push', () => {
  const collections = buildCollections({task: [{...task, updatedAt: 102}]});

  expect(
    listAcknowledgedIds(collections, {client: [client], task: [task]}),
  ).toEqual(['client-1']);
});

describe('the deleted ancestors of a live record', () => {
  test('are undeleted 1 ms after their tombstones', () => {
    const {collections, repairedIds} = mergeBatch({
      client: [{...client, ...DELETION}],
      project: [{...project, ...DELETION}],
    });

    expect(repairedIds).toEqual(['client-1', 'project-1']);
    expect(collections).toMatchObject({
      client: [{updatedAt: 201, deletedAt: null}],
      project: [{updatedAt: 201, deletedAt: null}],
    });
  });

  test('take the content of their tombstones', () => {
    const {collections} = mergeBatch({
      project: [{...project, ...DELETION, title: 'Renamed'}],
    });

    expect(collections.project[0].title).toBe('Renamed');
  });

  test('take the local content when a purged tombstone arrives in the same merge', () => {
    const {collections} = mergeBatch({project: [purgedProject]});

    expect(collections.project).toEqual([{...project, updatedAt: 201}]);
  });

  test('become placeholders when no content is left', () => {
    const {collections} = mergeBatch(
      {task: [task]},
      {project: [purgedProject], task: []},
    );

    expect(collections.project[0].title).toBe('Recovered project');
  });

  test('include a client that has not arrived yet, which any real version replaces', () => {
    const {collections} = mergeBatch({
      project: [{...project, ...DELETION, clientId: 'client-2'}],
    });

    expect(collections.client[1]).toMatchObject({
      id: 'client-2',
      name: 'Recovered client',
      updatedAt: 1,
    });
  });
});

test('a project deleted with its tasks stays deleted', () => {
  const {repairedIds} = mergeBatch({
    project: [{...project, ...DELETION}],
    task: [{...task, ...DELETION}],
  });

  expect(repairedIds).toEqual([]);
});

test('an expense does not undelete its project', () => {
  const {repairedIds} = mergeBatch(
    {project: [{...project, ...DELETION}]},
    {task: [], expense: [buildExpense({projectId: 'project-1'})]},
  );

  expect(repairedIds).toEqual([]);
});

test('rejects a task whose project is unknown', () => {
  expect(() => mergeBatch({task: [buildTask({projectId: 'unknown'})]})).toThrow(
    'clientId',
  );
});
