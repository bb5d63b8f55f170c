import {lightFormat} from 'date-fns/lightFormat';
import range from 'lodash/range';
import {buildProject} from '~dev/datasets/recordBuilders';
import {shiftDate} from './dates';
import {listReminders} from './reminders';

const SETTINGS = {
  remindersOn: true,
  invoiceReminderOn: true,
  paymentReminderOn: true,
  overdueReminderOn: true,
  reminderTime: '09:00',
};
const deliveredProject = buildProject({
  status: 'delivered',
  deliveryDate: '2027-02-20',
  deliveredAt: '2027-02-27',
});

function buildUnpaidProject(paymentDueDate) {
  return buildProject({
    status: 'invoiced',
    deliveredAt: '2027-02-27',
    paymentDueDate,
  });
}

/** Returns each reminder as its kind and local time. `localNow` is a local ISO time. */
function describeReminders(
  projects,
  {localNow = '2027-03-01T08:00', settings, delayedIds} = {},
) {
  return listReminders({
    projects,
    settings: {...SETTINGS, ...settings},
    now: new Date(localNow).getTime(),
    delayedIds,
  }).map(
    ({kind, timestamp}) => `${kind} ${lightFormat(timestamp, 'MM-dd HH:mm')}`,
  );
}

test('reminds to invoice 3 days after the actual delivery', () => {
  expect(describeReminders([deliveredProject])).toEqual([
    'invoice 03-02 09:00',
  ]);
});

test('reminds on the payment date and 7 days later', () => {
  expect(describeReminders([buildUnpaidProject('2027-03-31')])).toEqual([
    'payment 03-31 09:00',
    'overdue 04-07 09:00',
  ]);
});

test('an invoiced project with no payment date has no reminder', () => {
  expect(describeReminders([buildUnpaidProject(null)])).toEqual([]);
});

test.each(['ordered', 'in_progress', 'paid', 'completed'])(
  'a project at status %s has no reminder',
  status => {
    const project = {...buildUnpaidProject('2027-03-31'), status};

    expect(describeReminders([project])).toEqual([]);
  },
);

test('uses the chosen time', () => {
  expect(
    describeReminders([deliveredProject], {settings: {reminderTime: '00:05'}}),
  ).toEqual(['invoice 03-02 00:05']);
});

test('omits a reminder once its time has come', () => {
  expect(
    describeReminders([buildUnpaidProject('2027-03-31')], {
      localNow: '2027-03-31T09:00',
    }),
  ).toEqual(['overdue 04-07 09:00']);
});

test('keeps a past reminder that the system is about to deliver', () => {
  expect(
    describeReminders([deliveredProject], {
      localNow: '2027-03-02T09:10',
      delayedIds: [`invoice:${deliveredProject.id}`],
    }),
  ).toEqual(['invoice 03-02 09:00']);
});

test.each([
  ['remindersOn', []],
  ['invoiceReminderOn', ['payment 03-31 09:00', 'overdue 04-07 09:00']],
  ['paymentReminderOn', ['invoice 03-02 09:00', 'overdue 04-07 09:00']],
  ['overdueReminderOn', ['invoice 03-02 09:00', 'payment 03-31 09:00']],
])('omits the reminders of setting %s when it is off', (setting, expected) => {
  const projects = [deliveredProject, buildUnpaidProject('2027-03-31')];

  expect(describeReminders(projects, {settings: {[setting]: false}})).toEqual(
    expected,
  );
});

test('keeps the earliest 50 reminders of 80 unpaid projects', () => {
  const projects = range(79, -1).map(index =>
    buildUnpaidProject(shiftDate('2027-03-01', index * 10)),
  );

  const reminders = describeReminders(projects);

  expect(reminders).toHaveLength(50);
  expect(reminders[0]).toBe('payment 03-01 09:00');
  expect(reminders[49]).toBe('overdue 11-03 09:00');
});

// These dates surround the changes in Los Angeles, where this file also runs.
describe('daylight saving', () => {
  test.each([
    ['start', '2027-03-10', ['payment 03-10 09:00', 'overdue 03-17 09:00']],
    ['end', '2027-10-31', ['payment 10-31 09:00', 'overdue 11-07 09:00']],
  ])('keeps the local time across its %s', (description, date, expected) => {
    expect(describeReminders([buildUnpaidProject(date)])).toEqual(expected);
  });

  test('a time that the change skips still fires on its day', () => {
    const [reminder] = describeReminders([buildUnpaidProject('2027-03-14')], {
      settings: {reminderTime: '02:30'},
    });

    expect(reminder).toMatch(/^payment 03-14 0[23]:30$/);
  });
});
