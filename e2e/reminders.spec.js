import {expect, test} from './support/test';

async function turnRemindersOn(phone) {
  await phone.openTab('Settings');
  await phone.pressButton(/^Reminders/);
  await phone.pressControl('switch', 'Send reminders');
}

test('a payment due today notifies at the reminder time, and payment cancels the follow-up', async ({
  phone,
}) => {
  const notification = phone.screen.getByRole('alert');
  const listPendingTexts = async () =>
    (await phone.readFake('notifications')).pending.map(
      ({title, body}) => `${title} ${body}`,
    );
  const followUp = expect.stringMatching(/Still unpaid.*Menu photography/);
  await phone.launchApp({dataset: 'sample', plan: 'pro'});
  await phone.pressButton(/Menu photography/);
  await phone.pressButton('Edit');
  await phone.pressButton(/^Expected payment,/);
  await phone.confirmPicker('2027-01-15');
  await phone.pressButton('Save project');
  await turnRemindersOn(phone);
  await phone.pressControl('switch', 'Work not invoiced');
  await expect(notification).toHaveCount(0);

  await phone.page.clock.fastForward('58:00');

  await expect(notification).toHaveText(
    /Payment due · ¥55,000Menu photography · Kissa Hinata/,
  );
  expect(await listPendingTexts()).toContainEqual(followUp);

  await notification.getByRole('button').first().click();
  await phone.pressButton('Mark as paid');

  await expect.poll(listPendingTexts).not.toContainEqual(followUp);
});

test('a notification opens its project from a cold start', async ({phone}) => {
  await phone.launchApp({dataset: 'sample', plan: 'pro'});
  await turnRemindersOn(phone);
  await expect(phone.getText(/^Send invoice/)).toBeVisible();
  const [{projectId}] = (await phone.readFake('notifications')).pending;

  await phone.updateFake('notifications', {launchProjectId: projectId});
  await phone.relaunchApp();

  await expect(
    phone.getControl('heading', 'Brand site redesign'),
  ).toBeVisible();
});
