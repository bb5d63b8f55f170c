import {expect, test} from './support/test';

async function enterExpense(phone, amountText) {
  await phone.pressButton('New expense');
  await phone.fillField('Amount', amountText);
}

test('the free limit of 10 expenses applies to each month separately', async ({
  phone,
}) => {
  // The sample has five expenses this month and six last month.
  await phone.launchApp({dataset: 'sample'});
  await phone.openTab('Expenses');
  for (const amountText of ['100', '200', '300', '400', '500']) {
    await enterExpense(phone, amountText);
    await phone.pressButton('Save expense');
  }

  await enterExpense(phone, '1111');
  await phone.pressButton('Save expense');
  await expect(phone.getText(/all 10 free expenses/)).toBeVisible();
  await phone.pressButton('Close');
  await phone.pressButton(/^Date,/);
  await phone.confirmPicker('2026-12-31');
  await phone.pressButton('Save expense');

  await expect(phone.getText('December 2026')).toBeVisible();
  await expect(phone.getText('¥1,111')).toBeVisible();
  await phone.pressButton('Next month');
  await expect(phone.getText('10 expenses')).toBeVisible();
});

test('Home estimates profit as delivered revenue minus expenses', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.pressButton('Add project');
  await phone.fillField('Title', 'Menu photography');
  await phone.pressButton('Client, Add client');
  await phone.fillField('Name', 'Kissa Hinata');
  await phone.pressButton('Save client');
  await phone.fillField('Amount excl. tax', '50000');
  await phone.pressButton('Save project');
  await phone.openTab('Projects');
  await phone.pressButton(/Menu photography/);
  await phone.pressButton('Start work');
  await phone.page.clock.fastForward(1000);
  await phone.pressButton('Mark as delivered');
  await phone.openTab('Expenses');
  await enterExpense(phone, '８，０００円');
  await phone.pressButton('Save expense');

  await phone.openTab('Home');

  await expect(phone.getText('¥50,000')).toBeVisible();
  await expect(phone.getText('¥42,000')).toBeVisible();
  await expect(phone.getText(/Not tax advice/)).toBeVisible();
});

test('a receipt survives a relaunch and zooms on a double tap', async ({
  phone,
}) => {
  const photo = phone.screen.getByLabel('Receipt photo').last();
  await phone.launchApp();
  await phone.openTab('Expenses');
  await enterExpense(phone, '3420');
  await phone.pressButton('Take photo');
  await phone.pressButton('Save expense');
  await expect(phone.getText('Expense added')).toBeVisible();

  await phone.relaunchApp();
  await phone.openTab('Expenses');
  await phone.pressButton(/Supplies.*Receipt/);
  await phone.pressButton('View receipt');
  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(phone.page.viewportSize().width * 2);
});
