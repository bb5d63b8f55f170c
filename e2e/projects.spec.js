import {dragRow} from './support/dragRow';
import {expect, test} from './support/test';

async function addProjectWithNewClient(phone) {
  await phone.pressButton('Add project');
  await phone.fillField('Title', 'Spring catalogue');
  await phone.pressButton('Client, Add client');
  await phone.fillField('Name', 'Minato Foods');
  await phone.pressButton('Save client');
  await phone.fillField('Amount excl. tax', '１２０，０００円');
  await phone.pressButton('Invoice, Not set');
  await phone.confirmPicker('2027-01-25');
  await phone.pressButton('Use');
  await phone.pressButton('Save project');
}

async function addTask(phone, title) {
  await phone.pressButton('Add task');
  await phone.fillField('Task', title);
  await phone.pressButton('Save task');
}

test('a fresh install shows ¥0 and the empty state, with no sign-up', async ({
  phone,
}) => {
  await phone.launchApp();

  await expect(phone.getText('¥0')).toHaveCount(3);
  await expect(
    phone.getControl('button', 'Add your first client'),
  ).toBeVisible();
  await expect(phone.getControl('button', 'Add project')).toBeVisible();
  await expect(phone.getText(/sign (up|in)/i)).toHaveCount(0);
});

test('a project goes from order to paid and is still there after a reload', async ({
  phone,
}) => {
  await phone.launchApp();
  await addProjectWithNewClient(phone);
  await phone.pressButton(/Payment · ¥132,000.*24 Feb/);
  for (const label of [
    'Start work',
    'Mark as delivered',
    'Mark as invoiced',
    'Mark as paid',
  ]) {
    await phone.pressButton(label);
    await phone.page.clock.fastForward(1000);
  }

  await phone.relaunchApp();

  await expect(phone.getText('¥120,000')).toHaveCount(2);
  await phone.openTab('Projects');
  await expect(
    phone.getControl('button', /Spring catalogue.*Minato Foods.*Paid 15 Jan/),
  ).toBeVisible();
});

test('a dragged task keeps its new position after a reload', async ({
  phone,
  page,
}) => {
  const taskRows = phone.getControl('button', /^(Shoot|Retouch|Layout)$/);
  await phone.launchApp();
  await addProjectWithNewClient(phone);
  await phone.pressButton(/Send invoice/);
  for (const title of ['Layout', 'Shoot', 'Retouch']) {
    await addTask(phone, title);
  }

  await dragRow(page, 'task-drag-handle', 0, 2);
  await expect(taskRows).toHaveText(['Shoot', 'Retouch', 'Layout']);
  await phone.relaunchApp();
  await phone.pressButton(/Send invoice/);

  await expect(taskRows).toHaveText(['Shoot', 'Retouch', 'Layout']);
});

test('a confirmation message does not follow the user to the next screen', async ({
  phone,
}) => {
  await phone.launchApp();
  await addProjectWithNewClient(phone);
  await phone.getText('Project added').waitFor();

  await phone.openTab('Projects');

  expect(await phone.getText('Project added').count()).toBe(0);
});
