import remove from 'lodash/remove';
import {i18n} from '~translations/i18n';
import {expect} from './test';

/** Installs the app with Pro, signed in to the fake server as `login`. */
export async function launchSignedIn(phone, login, parameters) {
  await phone.launchApp({
    plan: 'pro',
    apiPort: process.env.API_PORT,
    ...parameters,
  });
  await phone.updateFake('cloudAccount', {login});
}

export async function openCloudScreen(phone) {
  const t = i18n.getFixedT(phone.language);
  await phone.openTab(new RegExp(t('common.tabs.Settings')));
  await phone.pressButton(new RegExp(t('cloud.title')));
}

export async function addExpenseWithReceipt(phone, memo) {
  const t = i18n.getFixedT(phone.language);
  await phone.openTab(t('common.tabs.Expenses'));
  await phone.pressButton(t('expenses.newTitle'));
  await phone.fillField(t('expenses.amount'), '4200');
  await phone.fillField(t('expenses.memo'), memo);
  await phone.pressButton(t('expenses.receipt.sources.library'));
  await phone.getText(t('expenses.receipt.titles.ready')).waitFor();
  await phone.pressButton(t('expenses.save'));
}

/** Tells the fake server how to answer `login`: `{mode, delayMs}`. */
export async function setServerBehavior(phone, login, behavior) {
  const response = await phone.page.request.put(
    `http://127.0.0.1:${process.env.API_PORT}/dev/behaviors/${login}`,
    {data: behavior},
  );
  await expect(response).toBeOK();
}

/** Removes the console errors that Chromium logged for responses with `status`, which the test caused. */
export function acceptFailedResponses(phone, status) {
  remove(phone.consoleProblems, message =>
    message.startsWith(
      `Failed to load resource: the server responded with a status of ${status}`,
    ),
  );
}
