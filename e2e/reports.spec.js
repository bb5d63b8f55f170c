import {expect, test} from './support/test';

async function openReports(phone, dataset) {
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.pressButton('Reports');
}

test('the expenses CSV of a month has the header and one row per expense', async ({
  phone,
  page,
}) => {
  await openReports(phone, 'sample');

  await phone.pressButton('Export CSV');
  await phone.pressControl('radio', 'Month');
  await phone.pressButton('Export');

  await expect(page.getByRole('dialog', {name: 'Share sheet'})).toContainText(
    'shimebi-expenses-2027-01.csv',
  );
  const {sharedFile} = await phone.readFake('shareSheet');
  expect(sharedFile.text.split('\r\n')).toEqual([
    '\uFEFFdate,amount,category,project,memo',
    '2027-01-04,5000,Communication,,Mobile plan',
    '2027-01-04,7780,Software,,Design tools',
    '2027-01-08,15000,Outsourcing,Brand site redesign,Icon illustrations',
    '2027-01-14,3420,Supplies,,Backdrop paper',
    '2027-01-14,1280,Transport,Spring catalogue,Train to the shoot',
    '',
  ]);
});

test('a loss is drawn downward from the line that revenue stands on', async ({
  phone,
}) => {
  await openReports(phone, 'extreme');
  const january = phone.getControl('radio', /^January 2027.*Profit -¥/);

  const revenueBar = await january.getByTestId('revenue-bar').boundingBox();
  const lossBar = await january.getByTestId('profit-bar').boundingBox();

  expect(lossBar.height).toBeGreaterThan(0);
  expect(lossBar.y).toBeCloseTo(revenueBar.y + revenueBar.height);
});
