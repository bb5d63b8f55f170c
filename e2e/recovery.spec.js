import range from 'lodash/range';
import {expect, test} from './support/test';

async function openRecovery(phone) {
  await phone.openTab('Settings');
  await phone.pressButton(/^Recovery/);
}

async function backUpAt(phone, time) {
  await phone.page.clock.fastForward(1000);
  await phone.page.clock.setSystemTime(`2027-01-15T${time}:00+09:00`);
  await phone.pressButton('Back up now');
  await expect(phone.getText(`Last copy: Today, ${time}`)).toBeVisible();
}

test('Back up now with ten copies keeps ten and drops the oldest', async ({
  phone,
}) => {
  const copyRows = phone.getControl('button', /KB$/);
  await phone.launchApp({dataset: 'sample'});
  await openRecovery(phone);
  for (const hour of range(10, 19)) {
    await backUpAt(phone, `${hour}:00`);
  }
  await expect(copyRows).toHaveCount(10);
  await expect(copyRows.last()).toContainText('Daily');

  await backUpAt(phone, '19:00');

  await expect(copyRows).toHaveCount(10);
  await expect(copyRows.last()).toContainText('Today, 10:00');
});

test('a restored copy reverts an edit, and lasts across a relaunch', async ({
  phone,
}) => {
  await phone.launchApp({dataset: 'sample'});
  await phone.openTab('Projects');
  await phone.pressButton(/Spring catalogue/);
  await phone.pressButton('Edit');
  await phone.fillField('Title', 'Mistyped');
  await phone.pressButton('Save project');

  await openRecovery(phone);
  await phone.pressButton(/Daily/);
  await expect(phone.getText('Project: Spring catalogue')).toBeVisible();
  await phone.pressButton('Restore');
  await expect(phone.getText('Copy restored')).toBeVisible();
  await phone.relaunchApp();

  await phone.openTab('Projects');
  await expect(phone.getText('Spring catalogue')).toBeVisible();
});
