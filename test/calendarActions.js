/** What the calendar's screen tests share. A `dayName` is a day and month, such as "22 January". */
import {screen, within} from '@testing-library/react-native';
import {
  buildClient,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {renderApp} from './renderApp';
import {openTab, pressButton} from './userActions';

/** Opens the calendar on one project, in progress, with delivery on 22, invoice on 25 and payment on 29 January. */
export async function openCalendar({
  project,
  tasks = [],
  otherProjects = [],
} = {}) {
  const services = await renderApp({
    collections: {
      client: [buildClient({id: 'client-1'})],
      project: [
        buildProject({
          id: 'project-1',
          status: 'in_progress',
          deliveryDate: '2027-01-22',
          invoiceDate: '2027-01-25',
          paymentDueDate: '2027-01-29',
          ...project,
        }),
        ...otherProjects.map(buildProject),
      ],
      task: tasks.map(buildTask),
    },
  });
  await openTab('Calendar');
  return services;
}

function buildDayPattern(dayName) {
  return new RegExp(`^\\w+day, ${dayName}`);
}

export function getDay(dayName) {
  return screen.getByRole('button', {name: buildDayPattern(dayName)});
}

export function pressDay(dayName) {
  return pressButton(buildDayPattern(dayName));
}

/** Returns the kinds of the dots under a day. */
export function listDotKinds(dayName) {
  return within(getDay(dayName))
    .queryAllByTestId(/-dot$/)
    .map(dot => dot.props.testID.replace('-dot', ''));
}
