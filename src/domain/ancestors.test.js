import {
  buildClient,
  buildDocument,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {addDeletedAncestors} from './ancestors';
import {createEmptyCollections, markDeleted} from './records';
import {parseRecord} from './schemas/record';

const NAMES = {client: 'Recovered client', project: 'Recovered project'};
const client = buildClient({id: 'client-1'});
const project = buildProject({id: 'project-1'});
const task = buildTask();

function completeBatch(stored, batch) {
  return addDeletedAncestors(
    {...createEmptyCollections(), ...stored},
    batch,
    NAMES,
  );
}

const deletedParents = {
  client: [markDeleted(client, 1)],
  project: [markDeleted(project, 1)],
};

test('adds nothing when the ancestors are live', () => {
  expect(
    completeBatch({client: [client], project: [project]}, {task: [task]}),
  ).toEqual({task: [task]});
});

test('undeletes the project and the client of a task', () => {
  expect(completeBatch(deletedParents, {task: [task]})).toMatchObject({
    client: [{name: client.name, deletedAt: null}],
    project: [{title: project.title, deletedAt: null}],
  });
});

test('undeletes a project once for all its children', () => {
  const batch = completeBatch(deletedParents, {
    task: [task, buildTask()],
    document: [buildDocument()],
  });

  expect(batch.project).toHaveLength(1);
});

test('undeletes nothing for a deleted child', () => {
  const batch = {task: [markDeleted(task, 2)]};

  expect(completeBatch(deletedParents, batch)).toEqual(batch);
});

test('keeps the version of a parent that the batch writes', () => {
  const renamedProject = {...project, title: 'Renamed'};

  const batch = completeBatch(deletedParents, {
    project: [renamedProject],
    task: [task],
  });

  expect(batch.project).toEqual([renamedProject]);
});

test('replaces purged ancestors with valid placeholders', () => {
  const tombstone = {updatedAt: 5, deletedAt: 5, isPurged: true};

  const batch = completeBatch(
    {
      client: [{...tombstone, id: 'client-1'}],
      project: [{...tombstone, id: 'project-1', clientId: 'client-1'}],
    },
    {task: [task]},
  );

  expect(parseRecord('client', batch.client[0])).toMatchObject({
    name: 'Recovered client',
    deletedAt: null,
  });
  expect(parseRecord('project', batch.project[0])).toMatchObject({
    title: 'Recovered project',
    clientId: 'client-1',
    deletedAt: null,
  });
});
