import times from 'lodash/times';
import {
  buildClient,
  buildDocument,
  buildDocumentLine,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {shiftDate} from '~domain/dates';
import {setEntitlement} from '~redux/slices/entitlementSlice';
import {enterForeground} from '~redux/slices/lifecycleSlice';
import {mergeRemoteRecords, saveRecords} from '~redux/slices/recordsSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {saveClient} from '~redux/thunks/clientThunks';
import {changeProjectStatus, deleteProject} from '~redux/thunks/projectThunks';
import {undoCommit} from '~redux/thunks/recordThunks';
import {createSeededServices, launchStore} from '~test/launchStore';
import {runRestore, seedSnapshot} from '~test/snapshots';

const client = buildClient({id: 'client-1', name: 'Aoba Design'});
const project = buildProject({
  id: 'project-1',
  title: 'Brand site',
  amountExTax: 100000,
  isWithholdingEnabled: true,
  status: 'invoiced',
  paymentDueDate: '2027-03-31',
});
const BOTH_IDS = ['payment:project-1', 'overdue:project-1'];

let store;
let services;

function waitForListeners() {
  return jest.advanceTimersByTimeAsync(10);
}

async function runAction(action) {
  store.dispatch(action);
  await waitForListeners();
}

function listPending(field) {
  return services.notifications.state
    .getValue()
    .pending.map(notification => notification[field]);
}

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-03-30T08:00'), advanceTimers: true});
  services = await createSeededServices({
    plan: 'pro',
    settings: {remindersOn: true},
    collections: {client: [client], project: [project]},
  });
  services.notifications.state.update({permission: 'granted'});
  ({store} = await launchStore({services}));
  await waitForListeners();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('content', () => {
  test('names the project, the client and the amount that will reach the bank', () => {
    expect(listPending('title')[0]).toBe('Payment due · ¥99,790');
    expect(listPending('body')[0]).toBe('Brand site · Aoba Design');
  });

  test('follows a sent invoice’s amount', async () => {
    const lines = [buildDocumentLine({unitPrice: 25000})];

    await runAction(
      saveRecords({document: [buildDocument({status: 'sent', lines})]}),
    );

    expect(listPending('title')[0]).toBe('Payment due · ¥27,500');
  });

  test('follows a renamed client', async () => {
    await runAction(saveClient(client, {name: '<b>A&B</b>'}));

    expect(listPending('body')[0]).toBe('Brand site · <b>A&B</b>');
  });

  test('follows the language', async () => {
    await runAction(updateSettings({language: 'ja'}));

    expect(listPending('title')[0]).toBe('入金予定日です · ¥99,790');
  });
});

describe('cancelling', () => {
  test('a payment due 03-31 and marked paid 04-02 loses its 04-07 reminder', async () => {
    jest.setSystemTime(new Date('2027-04-02T12:00'));
    services.notifications.deliverNotifications();
    expect(listPending('timestamp')).toEqual([Date.parse('2027-04-07T09:00')]);

    await runAction(changeProjectStatus(project, 'paid'));

    expect(listPending('id')).toEqual([]);
  });

  test.each([
    ['a deletion', deleteProject(project)],
    ['a lapse', setEntitlement({isPro: false})],
    ['the main switch', updateSettings({remindersOn: false})],
    [
      'a sync',
      mergeRemoteRecords({
        batch: {project: [{...project, status: 'paid'}]},
        cursor: 1,
      }),
    ],
  ])('%s cancels the reminders', async (description, action) => {
    await runAction(action);

    expect(listPending('id')).toEqual([]);
  });

  test('a restore cancels the reminders of the projects that it removes', async () => {
    await runRestore(
      {store, services},
      await seedSnapshot(services, {client: [client]}),
    );
    await waitForListeners();

    expect(listPending('id')).toEqual([]);
  });

  test('a revoked permission cancels the reminders on foreground', async () => {
    services.notifications.state.update({permission: 'denied'});

    await runAction(enterForeground());

    expect(listPending('id')).toEqual([]);
  });

  test('an immediate Undo keeps the reminders', async () => {
    const {undoPatches} = store.dispatch(changeProjectStatus(project, 'paid'));

    await runAction(undoCommit(undoPatches));

    expect(listPending('id')).toEqual(BOTH_IDS);
  });

  test('a launch with an unreadable database keeps the reminders', async () => {
    services.databases.state.update({isReadFailing: true});
    ({store} = await launchStore({services}));

    await runAction(updateSettings({language: 'ja'}));

    expect(listPending('id')).toEqual(BOTH_IDS);
  });
});

describe('timing', () => {
  test('a new time replaces the reminders without cancelling them', async () => {
    const cancelNotifications = jest.spyOn(
      services.notifications,
      'cancelNotifications',
    );

    await runAction(updateSettings({reminderTime: '18:30'}));

    expect(listPending('timestamp')).toEqual([
      Date.parse('2027-03-31T18:30'),
      Date.parse('2027-04-07T18:30'),
    ]);
    expect(cancelNotifications).not.toHaveBeenCalled();
  });

  test('foreground corrects a reminder scheduled in another time zone', async () => {
    const [notification] =
      await services.notifications.listPendingNotifications();
    await services.notifications.scheduleNotification({
      ...notification,
      timestamp: Date.parse('2027-03-31T09:00-07:00'),
    });

    await runAction(enterForeground());

    expect(listPending('timestamp')[0]).toBe(
      Date.parse('2027-03-31T09:00+09:00'),
    );
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const scheduleNotification = jest.spyOn(
      services.notifications,
      'scheduleNotification',
    );

    await runAction(enterForeground());

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test.each([
    ['stays pending 10 minutes', '09:10', BOTH_IDS],
    ['is cancelled 2 hours', '11:00', ['overdue:project-1']],
  ])(
    'an undelivered reminder %s after its time',
    async (description, time, expectedIds) => {
      jest.setSystemTime(new Date(`2027-03-31T${time}`));

      await runAction(enterForeground());

      expect(listPending('id')).toEqual(expectedIds);
    },
  );

  test('with 80 unpaid projects, a payment makes room for later reminders', async () => {
    const otherProjects = times(79, index =>
      buildProject({
        status: 'invoiced',
        paymentDueDate: shiftDate('2027-04-01', index),
      }),
    );
    await runAction(saveRecords({project: otherProjects}));

    await runAction(changeProjectStatus(project, 'paid'));

    expect(listPending('projectId')).toHaveLength(50);
    expect(listPending('projectId')).not.toContain(project.id);
  });
});
