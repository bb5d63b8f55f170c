/** Runs a history of three phones that share one cloud account. */
import {
  buildClient,
  buildDocument,
  buildExpense,
  buildProfile,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {isLiveRecord, markDeleted, PARENT_REFERENCES} from '~domain/records';
import {purgeTombstones} from '~redux/slices/recordsSlice';
import {deleteCloudData} from '~redux/thunks/backupThunks';
import {deleteClient} from '~redux/thunks/clientThunks';
import {deleteProject} from '~redux/thunks/projectThunks';
import {restoreSnapshot} from '~redux/thunks/restoreThunks';
import {adoptCloudAccount} from '~redux/thunks/syncThunks';
import {TEST_NOW} from '~test/clock';
import {interceptNextResponse, loseConnection} from './connectFakeServer';
import {launchPhone} from './launchPhone';

const RECORD_KINDS = {
  profile: {buildRecord: buildProfile, textField: 'businessName'},
  client: {buildRecord: buildClient, textField: 'name'},
  project: {buildRecord: buildProject, textField: 'title'},
  task: {buildRecord: buildTask, textField: 'title'},
  document: {buildRecord: buildDocument, textField: 'notes'},
  expense: {buildRecord: buildExpense, textField: 'memo'},
};

const INITIAL_COLLECTIONS = {
  client: [buildClient({id: 'client-1'})],
  project: [buildProject({id: 'project-1'})],
  task: [buildTask({id: 'task-1'})],
};

function selectElement(elements, index) {
  return elements[index % elements.length];
}

async function syncWithConsent(phone) {
  const outcome = await phone.runSync();
  return outcome === 'accountChanged'
    ? phone.dispatch(adoptCloudAccount())
    : outcome;
}

async function completeSync(phone) {
  expect(await syncWithConsent(phone)).toBe('succeeded');
}

/** The parent may be deleted, as when a sync deletes it while the form is open. */
function createRecord(phone, {type, targetIndex}, text) {
  const {buildRecord, textField} = RECORD_KINDS[type];
  const reference = PARENT_REFERENCES[type];
  const parentFields = reference && {
    [reference.field]: selectElement(
      phone.getCollections()[reference.type],
      targetIndex,
    ).id,
  };
  phone.saveRecord(type, buildRecord({...parentFields, [textField]: text}));
}

function findTarget(phone, {type, targetIndex}) {
  return selectElement(
    phone.getCollections()[type].filter(isLiveRecord),
    targetIndex,
  );
}

function editRecord(phone, step, text) {
  const record = findTarget(phone, step);
  if (record) {
    const {textField} = RECORD_KINDS[step.type];
    phone.saveRecord(step.type, {...record, [textField]: text});
  }
}

function deleteRecord(phone, step) {
  const record = findTarget(phone, step);
  if (!record) {
    return;
  }
  if (step.type === 'client') {
    phone
      .getCollections()
      .project.filter(
        project => isLiveRecord(project) && project.clientId === record.id,
      )
      .forEach(project => phone.dispatch(deleteProject(project)));
    phone.dispatch(deleteClient(record));
  } else if (step.type === 'project') {
    phone.dispatch(deleteProject(record));
  } else {
    phone.saveRecord(step.type, markDeleted(record, Date.now()));
  }
}

/**
 * Runs `history` under fake `Date`, lets the phones sync until they are idle, and resolves to them.
 * Calls `onChange(collections, {isUserWrite})` each time the records of a phone change.
 */
export async function runHistory(
  {clockOffsetsMs, steps},
  {server, login, onChange},
) {
  let now = TEST_NOW.getTime();
  let editCount = 0;
  let isUserWrite = false;

  async function installApp(collections) {
    const phone = await launchPhone({collections});
    phone.services.cloudAccount.state.update({login});
    let lastCollections = phone.getCollections();
    onChange(lastCollections, {isUserWrite: true});
    phone.subscribe(() => {
      if (phone.getCollections() !== lastCollections) {
        lastCollections = phone.getCollections();
        onChange(lastCollections, {isUserWrite});
      }
    });
    return phone;
  }

  async function syncAllPhones() {
    for (const phone of phones) {
      await completeSync(phone);
    }
  }

  async function runInterruptedSync(phone, {phoneIndex, interruption}) {
    const {interceptRequest} = server;
    if (interruption) {
      let requestCount = 0;
      const isInterrupted = () => requestCount++ === interruption.requestIndex;
      interceptNextResponse(server, isInterrupted, async () => {
        await runSteps(
          interruption.steps.filter(
            step => step.action !== 'sync' || step.phoneIndex !== phoneIndex,
          ),
        );
        if (interruption.isResponseLost) {
          loseConnection();
        }
      });
    }
    await (interruption?.isResponseLost
      ? syncWithConsent(phone)
      : completeSync(phone));
    server.interceptRequest = interceptRequest;
  }

  function restoreBackup(phone, {targetIndex}) {
    const collections = selectElement(backups, targetIndex);
    return phone.dispatch(restoreSnapshot({metadata: {}, collections}));
  }

  const userWrites = {
    create: createRecord,
    edit: editRecord,
    delete: deleteRecord,
    restore: restoreBackup,
  };
  // A reinstall and an account deletion each destroy one copy of the data, so the phone syncs first.
  const otherActions = {
    sync: runInterruptedSync,
    backUp: phone => backups.push(phone.getCollections()),
    purge: async phone => {
      phone.dispatch(purgeTombstones());
      await server.purgeTombstones(now);
    },
    reinstall: async (phone, step) => {
      await completeSync(phone);
      phones[step.phoneIndex] = await installApp();
      await restoreBackup(phones[step.phoneIndex], step);
    },
    deleteAccount: async phone => {
      await completeSync(phone);
      await phone.dispatch(deleteCloudData());
    },
  };

  async function runSteps(stepsToRun) {
    for (const step of stepsToRun) {
      now += step.elapsedMs;
      editCount += 1;
      jest.setSystemTime(now + clockOffsetsMs[step.phoneIndex]);
      isUserWrite = step.action in userWrites;
      const runAction = userWrites[step.action] ?? otherActions[step.action];
      await runAction(phones[step.phoneIndex], step, `Edit ${editCount}`);
      isUserWrite = false;
    }
  }

  const phones = [
    await installApp(INITIAL_COLLECTIONS),
    await installApp(),
    await installApp(),
  ];
  const backups = [phones[0].getCollections()];
  await syncAllPhones();
  await runSteps(steps);
  // The first round pushes every edit, and the second delivers those of the last phones to the first.
  await syncAllPhones();
  await syncAllPhones();
  return phones;
}
