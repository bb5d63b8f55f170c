import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildClient,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {advanceTime, renderApp} from '~test/renderApp';
import {
  confirmPicker,
  fillField,
  pressButton,
  pressControl,
} from '~test/userActions';

function listTaskTitles() {
  return screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}

beforeEach(async () => {
  const task = [
    buildTask({title: 'Shoot', sortOrder: 0}),
    buildTask({title: 'Retouch', sortOrder: 1}),
  ];
  await renderApp({
    collections: {
      client: [buildClient({id: 'client-1'})],
      project: [buildProject({id: 'project-1'})],
      task,
    },
  });
  await pressButton(/Send invoice/);
});

test('a new task goes last', async () => {
  await pressButton('Add task');
  await fillField('Task', 'Layout');
  await pressButton('Save task');

  expect(listTaskTitles()).toEqual(['Shoot', 'Retouch', 'Layout']);
});

test('ticking a task updates the count', async () => {
  await pressControl('checkbox', 'Shoot');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a task can be renamed', async () => {
  await pressButton('Shoot');
  await fillField('Task', 'Studio shoot');
  await pressButton('Save task');

  expect(listTaskTitles()).toEqual(['Studio shoot', 'Retouch']);
});

test('a task can be given a due date', async () => {
  await pressButton('Shoot');
  await pressButton('Due date, Not set');
  await confirmPicker('2027-02-01');
  await pressButton('Save task');

  expect(screen.getByRole('button', {name: /Shoot/})).toHaveTextContent(
    /1 Feb/,
  );
});

test('a deleted task returns to its position with Undo', async () => {
  await pressButton('Shoot');
  await pressButton('Delete');
  expect(listTaskTitles()).toEqual(['Retouch']);

  await pressButton('Undo');

  expect(listTaskTitles()).toEqual(['Shoot', 'Retouch']);
});

test('a screen-reader action reorders tasks', async () => {
  fireEvent(
    screen.getByRole('button', {name: 'Shoot'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'moveDown'}},
  );
  await advanceTime(100);

  expect(listTaskTitles()).toEqual(['Retouch', 'Shoot']);
});

test('ticking a task does not re-render the other rows', async () => {
  const initialProps = screen.getByText('Retouch').props;

  await pressControl('checkbox', 'Shoot');

  expect(screen.getByText('Retouch').props).toBe(initialProps);
});
