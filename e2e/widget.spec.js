import {expect, test} from './support/test';

// The panel, which draws the widgets, shows only in a wide window.
test.use({viewport: {width: 1000, height: 870}});

function getWidget(phone) {
  return phone.page.getByRole('figure', {name: 'medium widget'});
}

test('the widget shows the revenue that Home shows', async ({phone}) => {
  await phone.launchApp({dataset: 'sample', plan: 'pro'});

  const revenue = await getWidget(phone).getByText(/^¥/).innerText();

  await expect(phone.getText(revenue).first()).toBeVisible();
});

test('a widget item opens its project', async ({phone}) => {
  await phone.launchApp({dataset: 'sample', plan: 'pro'});

  await getWidget(phone).getByText('Menu photography').click();

  await expect(phone.getControl('heading', 'Menu photography')).toBeVisible();
});

test('the locked widget opens the Paywall', async ({phone}) => {
  await phone.launchApp({dataset: 'sample', plan: 'free'});

  await getWidget(phone).getByText('Shimebi Pro').click();

  await expect(phone.getControl('button', 'Restore purchases')).toBeVisible();
});
