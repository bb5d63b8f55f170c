import {fireEvent, screen} from '@testing-library/react-native';
import {
  getDay,
  listDotKinds,
  openCalendar,
  pressDay,
} from '~test/calendarActions';
import {advanceTime} from '~test/renderApp';
import {
  confirmPicker,
  fillField,
  pressButton,
  pressControl,
} from '~test/userActions';

const TODAY = '2027-01-15';

function getTaskCheckbox() {
  return screen.getByRole('checkbox', {name: 'Wireframes'});
}

describe('ticking a task', () => {
  beforeEach(() => openCalendar({tasks: [{dueDate: TODAY}]}));

  test('marks it as done', async () => {
    await pressControl('checkbox', 'Wireframes');

    expect(getTaskCheckbox()).toBeChecked();
  });

  test('can be undone', async () => {
    await pressControl('checkbox', 'Wireframes');

    await pressButton('Undo');

    expect(getTaskCheckbox()).not.toBeChecked();
  });
});

test('a double tap on an overdue task does not tick the one that moves up', async () => {
  await openCalendar({
    tasks: [{dueDate: '2027-01-04'}, {title: 'Proofs', dueDate: '2027-01-05'}],
  });
  await pressButton(/2 items overdue/);

  fireEvent.press(getTaskCheckbox());
  await pressControl('checkbox', 'Proofs');

  expect(screen.getByRole('checkbox', {name: 'Proofs'})).not.toBeChecked();
});

describe('the project’s next step', () => {
  test('finishes the item', async () => {
    await openCalendar({project: {deliveryDate: TODAY}});

    await pressButton('Mark as delivered');

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openCalendar({project: {deliveryDate: TODAY}});
    await pressButton('Mark as delivered');

    await pressButton('Undo');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  test('is taken once on a double tap', async () => {
    await openCalendar({project: {status: 'ordered', deliveryDate: TODAY}});

    fireEvent.press(screen.getByRole('button', {name: 'Start work'}));
    await pressButton('Mark as delivered');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('moving an item', () => {
  test('a shortcut moves a task', async () => {
    await openCalendar({tasks: [{dueDate: TODAY}]});

    await pressButton('Move to another day: Wireframes');
    await pressButton(/Tomorrow/);

    expect(listDotKinds('15 January')).toEqual([]);
    expect(listDotKinds('16 January')).toEqual(['task']);
  });

  test('the date picker moves a delivery', async () => {
    await openCalendar({project: {deliveryDate: TODAY}});

    await pressButton(/^Move to another day/);
    await pressButton('Choose a date');
    await confirmPicker('2027-01-20');

    expect(listDotKinds('20 January')).toEqual(['delivery']);
  });

  test('a moved invoice offers the payment date of the client’s terms', async () => {
    await openCalendar({project: {invoiceDate: TODAY}});

    await pressButton(/^Move to another day/);
    await pressButton(/A week later/);
    await pressButton('Use 21 Feb');
    await pressButton('Next month');

    expect(listDotKinds('21 February')).toEqual(['payment']);
  });

  test.each([
    ['task', {tasks: [{dueDate: TODAY}]}],
    ['payment', {project: {paymentDueDate: TODAY}}],
  ])('the move of a %s can be undone', async (kind, records) => {
    await openCalendar(records);
    await pressButton(/^Move to another day/);
    await pressButton(/End of the month/);

    await pressButton('Undo');

    expect(listDotKinds('15 January')).toEqual([kind]);
  });
});

describe('adding on a day', () => {
  async function chooseToAdd(label) {
    await pressDay('20 January');
    await pressButton('Add on this day');
    await pressButton(label);
  }

  test('a new project is delivered on that day', async () => {
    await openCalendar();
    await chooseToAdd(/Add project/);

    await fillField('Title', 'Logo');
    await fillField('Amount excl. tax', '30000');
    await pressButton('Save project');

    expect(listDotKinds('20 January')).toEqual(['delivery']);
  });

  test('a new task is due on that day, in the only project', async () => {
    await openCalendar();
    await chooseToAdd(/Add task/);

    await fillField('Task', 'Send proofs');
    await pressButton('Save task');

    expect(listDotKinds('20 January')).toEqual(['task']);
  });

  test('a new task needs its project to be chosen from several', async () => {
    await openCalendar({otherProjects: [{title: 'Logo'}]});
    await chooseToAdd(/Add task/);

    await fillField('Task', 'Send proofs');
    await pressButton('Save task');

    expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
  });

  test('a new task joins the chosen project', async () => {
    await openCalendar({otherProjects: [{title: 'Logo'}]});
    await chooseToAdd(/Add task/);

    await pressButton('Project, Choose a project');
    await pressControl('radio', /Logo/);
    await fillField('Task', 'Send proofs');
    await pressButton('Save task');

    expect(screen.getByText('Logo · Aoba Design')).toBeOnTheScreen();
  });

  test('the calendar follows a new task to another due date', async () => {
    await openCalendar();
    await chooseToAdd(/Add task/);

    await fillField('Task', 'Send proofs');
    await pressButton(/^Due date/);
    await confirmPicker('2027-02-03');
    await pressButton('Save task');

    expect(getDay('3 February')).toBeSelected();
  });

  test('without an active project, Add task leads to the project form', async () => {
    await openCalendar({project: {status: 'completed'}});

    await chooseToAdd(/Add the project it belongs to first/);

    expect(
      screen.getByRole('heading', {name: 'New project'}),
    ).toBeOnTheScreen();
  });

  test('a long press on a day opens the menu for that day', async () => {
    await openCalendar();

    fireEvent(getDay('20 January'), 'longPress');
    await advanceTime(300);

    expect(screen.getByText('Wednesday, 20 January 2027')).toBeOnTheScreen();
  });
});
