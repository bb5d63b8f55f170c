import {randomUUID} from 'node:crypto';
import {
  acceptFailedResponses,
  addExpenseWithReceipt,
  launchSignedIn,
  openCloudScreen,
  setServerBehavior,
} from './support/cloud';
import {defineScenes} from './support/defineScenes';

defineScenes(
  'cloud backup and sync',
  async ({phone, t, dataset, captureScene}) => {
    const login = randomUUID();
    const backupRows = phone.getControl('button', /\d [KM]B/);
    await launchSignedIn(phone, login, {dataset});
    await openCloudScreen(phone);
    await phone.getText(t('cloud.emptyTitle')).waitFor();
    await captureScene('cloud-empty');

    await setServerBehavior(phone, login, {mode: 'delay', delayMs: 3000});
    await phone.pressButton(t('cloud.backUpNow'));
    await captureScene('cloud-backing-up');
    await setServerBehavior(phone, login, {mode: 'normal'});
    await backupRows.waitFor();
    await phone.pressButton(t('cloud.backUpNow'));
    await backupRows.nth(1).waitFor();
    await phone.pressControl('switch', t('cloud.autoSync'));
    await phone.getText(t('cloud.allSent')).waitFor();
    await phone.getText(t('cloud.backedUp')).waitFor({state: 'hidden'});
    await captureScene('cloud');

    await launchSignedIn(phone, login);
    await openCloudScreen(phone);
    await backupRows.first().click();
    await phone.getText(t('recovery.restoreTitle')).waitFor();
    await captureScene('cloud-restore');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(new RegExp(t('cloud.delete')));
    await captureScene('cloud-delete');
  },
);

defineScenes('cloud unavailable', async ({phone, t, captureScene}) => {
  await launchSignedIn(phone, randomUUID(), {plan: 'lapsed'});
  await openCloudScreen(phone);
  await captureScene('cloud-locked');

  await launchSignedIn(phone, randomUUID());
  await phone.updateFake('network', {isOnline: false});
  await openCloudScreen(phone);
  await captureScene('cloud-offline');

  await phone.updateFake('cloudAccount', {status: 'no_account'});
  await phone.updateFake('network', {isOnline: true});
  await phone.getText(t('cloud.failures.signInRequired')).waitFor();
  await captureScene('cloud-signed-out');
});

defineScenes('cloud missing receipt', async ({phone, t, captureScene}) => {
  await launchSignedIn(phone, randomUUID());
  await addExpenseWithReceipt(phone, '');
  await phone.page.evaluate(async () => {
    const {fileSystem} = window.services;
    const directory = `${fileSystem.documentDirectory}/receipts`;
    const [{name}] = await fileSystem.listFiles(directory);
    await fileSystem.removeFile(`${directory}/${name}`);
  });
  await openCloudScreen(phone);
  await phone.getText(t('cloud.missingReceipts', {count: 1})).waitFor();
  await captureScene('cloud-missing-receipt');
});

defineScenes('cloud failures', async ({phone, t, dataset, captureScene}) => {
  const login = randomUUID();
  await launchSignedIn(phone, login, {dataset});
  await openCloudScreen(phone);
  await phone.pressControl('switch', t('cloud.autoSync'));
  await phone.getText(t('cloud.allSent')).waitFor();

  await setServerBehavior(phone, login, {mode: 'fail'});
  await phone.pressButton(t('cloud.syncNow'));
  await phone.getText(t('cloud.failures.failed')).waitFor();
  await captureScene('cloud-sync-failed');
  await phone.pressButton(t('common.back'));
  await captureScene('cloud-settings-badge');
  await phone.pressButton(new RegExp(t('cloud.title')));
  await phone.getControl('button', t('common.retry')).scrollIntoViewIfNeeded();
  await captureScene('cloud-list-failed');
  acceptFailedResponses(phone, 500);

  const otherLogin = randomUUID();
  await phone.updateFake('cloudAccount', {login: otherLogin});
  await phone.pressButton(t('common.retry'));
  await phone.pressButton(t('cloud.syncNow'));
  await phone.getText(t('cloud.syncPaused')).waitFor();
  await captureScene('cloud-account-changed');
  await phone.pressButton(t('cloud.reviewAccount'));
  await captureScene('cloud-account-question');
  await phone.pressButton(t('cloud.adopt'));
  await phone.getText(t('cloud.allSent')).waitFor();
  acceptFailedResponses(phone, 409);

  await setServerBehavior(phone, otherLogin, {mode: 'delay'});
  const request = phone.page.waitForRequest(/\/(backups|receipts)$/);
  await phone.pressButton(t('cloud.backUpNow'));
  await request;
  await phone.page.clock.fastForward(21000);
  await phone.getText(t('cloud.failures.timeout')).waitFor();
  await captureScene('cloud-timeout');
});
