import {randomUUID} from 'node:crypto';
import {VOCABULARY} from '~dev/datasets/vocabulary';
import {
  addExpenseWithReceipt,
  launchSignedIn,
  openCloudScreen,
} from './support/cloud';
import {Phone} from './support/Phone';
import {test as baseTest, expect} from './support/test';

const [PROJECT_TITLE] = VOCABULARY.en.activeTitles;

/** `otherPhone` has its own browser context, so it shares only the server with `phone`. */
const test = baseTest.extend({
  otherPhone: async ({browser}, provideFixture) => {
    const context = await browser.newContext();
    const otherPhone = new Phone(await context.newPage());
    await provideFixture(otherPhone);
    await context.close();
    expect(otherPhone.consoleProblems).toEqual([]);
  },
});

/** Resolves to the data URI, and so the bytes, of the receipt that the expense with `memo` shows. */
async function readReceiptUri(phone, memo) {
  await phone.openTab('Expenses');
  await phone.pressButton(new RegExp(memo));
  return phone
    .getControl('button', 'View receipt')
    .locator('img')
    .getAttribute('src');
}

async function runSync(phone) {
  const response = phone.page.waitForResponse('**/sync');
  await phone.pressButton('Sync now');
  await response;
  await expect(phone.getText('All your changes are sent')).toBeVisible();
}

test('offline, Back up now is disabled and the banner shows', async ({
  phone,
}) => {
  await launchSignedIn(phone, randomUUID());
  await phone.updateFake('network', {isOnline: false});

  await openCloudScreen(phone);

  await expect(phone.getControl('button', 'Back up now')).toBeDisabled();
  await expect(phone.getText(/You’re offline/)).toBeVisible();
});

test('two phones converge through the server', async ({phone, otherPhone}) => {
  const login = randomUUID();
  await launchSignedIn(phone, login, {dataset: 'sample'});
  await launchSignedIn(otherPhone, login);
  await addExpenseWithReceipt(otherPhone, 'Tripod');

  await openCloudScreen(phone);
  await runSync(phone);
  await openCloudScreen(otherPhone);
  await runSync(otherPhone);
  await runSync(phone);

  await otherPhone.openTab('Projects');
  await expect(otherPhone.getText(PROJECT_TITLE)).toBeVisible();
  expect(await readReceiptUri(phone, 'Tripod')).toBe(
    await readReceiptUri(otherPhone, 'Tripod'),
  );
});

test('a fresh phone restores a backup with its receipt', async ({
  phone,
  otherPhone,
}) => {
  const login = randomUUID();
  await launchSignedIn(phone, login, {dataset: 'sample'});
  await addExpenseWithReceipt(phone, 'Tripod');
  await openCloudScreen(phone);
  await phone.pressButton('Back up now');
  await expect(phone.getText('Backed up to the cloud')).toBeVisible();

  await launchSignedIn(otherPhone, login);
  await openCloudScreen(otherPhone);
  await otherPhone.pressButton(/Cloud backup ·/);
  await otherPhone.pressButton('Restore');

  const restoredUri = await readReceiptUri(otherPhone, 'Tripod');
  expect(restoredUri).toMatch(/^data:image\/jpeg;base64,.+/);
  expect(restoredUri).toBe(await readReceiptUri(phone, 'Tripod'));
});
