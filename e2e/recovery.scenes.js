import {defineScenes} from './support/defineScenes';

async function openRecovery(phone, t) {
  await phone.openTab(t('common.tabs.Settings'));
  await phone.pressButton(new RegExp(`^${t('recovery.title')}`));
}

async function openPreview(phone, t, reason) {
  await phone.pressButton(new RegExp(`${t(`recovery.reasons.${reason}`)} · `));
  await phone
    .getText(new RegExp(t('recovery.contents', {counts: ''})))
    .waitFor();
}

/** Presses the fault's button in the preview's panel, which is hidden at phone widths. */
async function relaunchWithFault({page}, label) {
  const reload = page.waitForEvent('load');
  await page.locator('#panel').getByText(label).dispatchEvent('click');
  await reload;
}

async function backUpNow(phone, t) {
  await phone.pressButton(t('recovery.backUpNow'));
  await phone.getText(t('recovery.backedUp')).waitFor();
}

/** Deletes one task, adds another and advances their project. */
async function editProject(phone, t, vocabulary) {
  await phone.pressButton(new RegExp(vocabulary.activeTitles[0]));
  await phone.pressButton(t('tasks.add'));
  await phone.fillField(t('tasks.title'), vocabulary.taskTitles[0]);
  await phone.pressButton(t('tasks.save'));
  await phone.pressButton(new RegExp(vocabulary.taskTitles[2]));
  await phone.pressButton(t('common.delete'));
  await phone.pressButton(t('projects.advanceTo.invoiced'));
}

defineScenes(
  'restoring a copy',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset, plan: 'pro'});
    await editProject(phone, t, vocabulary);
    await phone.page.clock.fastForward('25:30:00');
    await openRecovery(phone, t);
    await backUpNow(phone, t);
    await openPreview(phone, t, 'manual');
    await captureScene('restore-same-data');
    await phone.pressButton(t('common.ok'));
    await openPreview(phone, t, 'daily');
    await captureScene('restore-preview');
    await phone.pressButton(
      new RegExp(t('recovery.changes.changed', {count: 1})),
    );
    await captureScene('restore-changes');
    await phone.pressButton(t('common.back'));
    await phone.updateFake('fileSystem', {isDiskFull: true});
    await phone.pressButton(t('recovery.restore'));
    await phone.getText(t('recovery.errors.diskFull')).waitFor();
    await captureScene('restore-failed');
    await phone.updateFake('fileSystem', {isDiskFull: false});
    await phone.pressButton(t('recovery.restore'));
    await phone.getText(t('recovery.restored')).waitFor();
    await captureScene('recovery');
  },
);

defineScenes(
  'copies that cannot be restored',
  async ({phone, t, captureScene}) => {
    await phone.launchApp();
    await openRecovery(phone, t);
    await captureScene('recovery-empty');
    for (const label of [
      'Snapshot from a newer version',
      'Truncate newest snapshot',
    ]) {
      await backUpNow(phone, t);
      await relaunchWithFault(phone, label);
      await openRecovery(phone, t);
    }
    await phone.updateFake('fileSystem', {isDiskFull: true});
    await phone.pressButton(t('recovery.backUpNow'));
    await captureScene('recovery-faults');
    await phone.pressButton(new RegExp(t('recovery.faults.damaged')));
    await captureScene('restore-refused');
  },
);

defineScenes(
  'recovery at launch',
  async ({phone, t, dataset, captureScene}) => {
    await phone.launchApp({dataset});
    await openRecovery(phone, t);
    await backUpNow(phone, t);
    await phone.updateFake('databases', {isReadFailing: true});
    await phone.relaunchApp();
    await captureScene('launch-unreadable');
    await phone.pressButton(t('launch.startEmpty'));
    await captureScene('launch-start-empty');
    await phone.updateFake('databases', {isReadFailing: false});
    await relaunchWithFault(phone, 'Lose the database');
    await phone.getText(t('launch.copies')).waitFor();
    await captureScene('launch-missing');
    await openPreview(phone, t, 'manual');
    await captureScene('launch-restore');
    await phone.pressButton(
      new RegExp(t('recovery.changes.added_other').replace('{{count}}', '')),
    );
    await captureScene('restore-changes-long');
    await relaunchWithFault(phone, 'Database from a newer version');
    await phone.getText(t('launch.newerVersion.title')).waitFor();
    await captureScene('launch-newer-version');
  },
);
