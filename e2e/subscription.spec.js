import {expect, test} from './support/test';

async function addClients(phone, names) {
  await phone.openTab('Projects');
  await phone.pressButton('Clients');
  for (const name of names) {
    await phone.pressButton('New client');
    await phone.fillField('Name', name);
    await phone.pressButton('Save client');
  }
}

async function addProject(phone, title) {
  await phone.pressButton('New project');
  await phone.fillField('Title', title);
  await phone.fillField('Amount excl. tax', '50000');
  await phone.pressButton('Save project');
}

async function addClientWithProjects(phone, titles) {
  await addClients(phone, ['Aoba Design']);
  await phone.pressButton('Back');
  for (const title of titles) {
    await addProject(phone, title);
  }
}

async function completeProject(phone, title) {
  await phone.pressButton(new RegExp(`^${title}`));
  for (const label of [
    'Start work',
    'Mark as delivered',
    'Mark as invoiced',
    'Mark as paid',
    'Complete project',
  ]) {
    await phone.pressButton(label);
    await phone.page.clock.fastForward(1000);
  }
  await phone.pressButton('Back');
}

test('a fourth client on the free plan opens the Paywall and is not created', async ({
  phone,
}) => {
  await phone.launchApp({plan: 'free'});
  await addClients(phone, ['Aoba Design', 'Kumo Media', 'Minato Foods']);

  await phone.pressButton('New client');

  await expect(phone.getText('You’re using all 3 free clients.')).toBeVisible();
  await phone.pressButton('Close');
  await expect(phone.getText('3 clients')).toBeVisible();
});

test('completing one of three projects makes room for a new one', async ({
  phone,
}) => {
  await phone.launchApp({plan: 'free'});
  await addClientWithProjects(phone, ['Logo', 'Flyer', 'Menu']);

  await completeProject(phone, 'Logo');
  await addProject(phone, 'Poster');

  await expect(phone.getControl('button', /^Poster/)).toBeVisible();
  await phone.pressControl('radio', /Completed/);
  await expect(phone.getControl('button', /^Logo/)).toBeVisible();
});

test('after a lapse, all five projects are visible and adding opens the Paywall', async ({
  phone,
}) => {
  await phone.launchApp({plan: 'pro'});
  await addClientWithProjects(phone, ['Logo', 'Flyer', 'Menu', 'Map', 'Sign']);
  await phone.updateFake('billing', {plan: 'lapsed'});

  await expect(phone.getText(/^Free plan: 5 active projects/)).toBeVisible();
  await expect(phone.getControl('button', /Aoba Design/)).toHaveCount(5);
  await phone.pressButton('New project');
  await expect(phone.getControl('heading', 'Shimebi Pro')).toBeVisible();
});

test('a trial continues to the blocked form and survives a relaunch without the store', async ({
  phone,
}) => {
  await phone.launchApp({dataset: 'sample', plan: 'free'});
  await phone.openTab('Projects');
  await phone.pressButton('New project');

  await phone.pressButton('Start 7-day free trial');

  await expect(phone.getControl('heading', 'New project')).toBeVisible();
  await phone.updateFake('billing', {connection: 'unreachable'});
  await phone.relaunchApp();
  await phone.openTab('Settings');
  await expect(
    phone.getText('Yearly · free trial until 22 Jan 2027'),
  ).toBeVisible();
});
