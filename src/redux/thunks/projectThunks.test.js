import {
  buildClient,
  buildDocument,
  buildExpense,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {
  selectDocuments,
  selectExpenses,
  selectProject,
  selectProjectTasks,
} from '~redux/selectors/recordSelectors';
import {launchStore} from '~test/launchStore';
import {
  changeProjectStatus,
  deleteProject,
  updateProject,
} from './projectThunks';
import {undoCommit} from './recordThunks';

const project = buildProject({id: 'project-1'});
const expense = buildExpense({projectId: project.id});
let store;

const getProject = () => selectProject(store.getState(), project.id);
const getChildren = () => [
  ...selectProjectTasks(store.getState(), project.id),
  ...selectDocuments(store.getState()),
];

beforeEach(async () => {
  const collections = {
    client: [buildClient({id: 'client-1'})],
    project: [project],
    task: [buildTask()],
    document: [buildDocument()],
    expense: [expense],
  };
  ({store} = await launchStore({collections}));
});

test('deleting a project deletes its tasks and documents', () => {
  store.dispatch(deleteProject(project));

  expect(getChildren()).toEqual([]);
});

test('deleting a project does not write its expenses', () => {
  store.dispatch(deleteProject(project));

  expect(selectExpenses(store.getState())).toEqual([expense]);
});

test('undoing a deletion brings the tasks and documents back', () => {
  const {undoPatches} = store.dispatch(deleteProject(project));

  store.dispatch(undoCommit(undoPatches));

  expect(getChildren()).toHaveLength(2);
});

test('undoing a status change keeps a later edit of another field', () => {
  const {undoPatches} = store.dispatch(
    changeProjectStatus(project, 'delivered'),
  );
  store.dispatch(updateProject(project, {title: 'Renamed'}));

  store.dispatch(undoCommit(undoPatches));

  expect(getProject()).toMatchObject({
    title: 'Renamed',
    status: 'ordered',
    deliveredAt: null,
    deliveryDate: null,
  });
});

test('clearing both dates of a delivered project keeps it in revenue', () => {
  store.dispatch(changeProjectStatus(project, 'delivered'));

  store.dispatch(
    updateProject(project, {deliveryDate: null, invoiceDate: null}),
  );

  expect(getProject().deliveryDate).toBe(getProject().deliveredAt);
});

test('a write under a slow clock still raises updatedAt by 2', () => {
  jest.spyOn(Date, 'now').mockReturnValue(project.updatedAt - 60000);

  store.dispatch(updateProject(project, {title: 'Renamed'}));

  expect(getProject().updatedAt).toBe(project.updatedAt + 2);
});

test('an invalid record is refused', () => {
  expect(() =>
    store.dispatch(updateProject(project, {amountExTax: -1})),
  ).toThrow('amountExTax');
});
