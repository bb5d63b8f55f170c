import {expect, test} from './support/test';

async function openSampleCalendar(phone) {
  await phone.launchApp({dataset: 'sample'});
  await phone.openTab('Calendar');
}

function getDay(phone, dayName) {
  return phone.getControl('button', new RegExp(`^\\w+day, ${dayName}`));
}

function getDots(locator) {
  return locator.getByTestId(/-dot$/).locator('div');
}

async function dragBetweenDays(phone, startDayName, endDayName) {
  const {mouse} = phone.page;
  await getDay(phone, startDayName).hover();
  const {x, y, width, height} = await getDay(phone, endDayName).boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2, {steps: 10});
  await mouse.up();
}

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a project’s three dates get coloured dots, and tapping a day lists its item', async ({
      phone,
    }) => {
      await phone.launchApp();
      await phone.openTab('Calendar');
      await getDay(phone, '1 January').click();
      await phone.pressButton('Add on this day');
      await phone.pressButton(/Add project/);
      await phone.fillField('Title', 'Spring catalogue');
      await phone.pressButton('Client, Add client');
      await phone.fillField('Name', 'Minato Foods');
      await phone.pressButton('Save client');
      await phone.fillField('Amount excl. tax', '120000');
      await phone.pressButton('Invoice, Not set');
      await phone.confirmPicker('2027-01-25');
      await phone.pressButton('Expected payment, Not set');
      await phone.confirmPicker('2027-01-31');
      await phone.pressButton('Save project');

      await phone.pressButton('Sunday, 31 January, Payment');

      await expect(getDots(phone.screen)).toHaveCount(3);
      for (const [dayName, color] of [
        ['1 January', 'rgb(37, 99, 235)'],
        ['25 January', 'rgb(221, 117, 17)'],
        ['31 January', 'rgb(11, 150, 104)'],
      ]) {
        await expect(getDots(getDay(phone, dayName))).toHaveCSS(
          'background-color',
          color,
        );
      }
      await expect(phone.getText('Payment · ¥132,000')).toBeVisible();
      await expect(
        phone.getText('Spring catalogue · Minato Foods'),
      ).toBeVisible();
    });

    test('a day stands in the column of its weekday', async ({phone}) => {
      await openSampleCalendar(phone);

      const day = await getDay(phone, '1 January').boundingBox();
      const weekday = await phone.screen
        .getByText('Fri', {exact: true})
        .boundingBox();

      expect(day.x).toBeCloseTo(weekday.x, 0);
    });
  });
}

test('swipes change the month in both directions', async ({phone}) => {
  await openSampleCalendar(phone);

  await dragBetweenDays(phone, '18 January', '22 January');
  await expect(phone.getText('December 2026')).toBeVisible();
  await dragBetweenDays(phone, '18 December', '14 December');

  await expect(phone.getText('January 2027')).toBeVisible();
});

test('an item opens its project, and Back returns to the same day', async ({
  phone,
}) => {
  await openSampleCalendar(phone);
  await getDay(phone, '22 January').click();

  await phone.pressButton(/^Deliver · ¥120,000/);
  await expect(phone.getControl('heading', 'Spring catalogue')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getControl('heading', 'Friday, 22 January')).toBeVisible();
});

test('on a small phone, tapping a day scrolls its first item into view', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await openSampleCalendar(phone);

  await getDay(phone, '18 January').click();

  await expect(phone.getControl('checkbox', 'Send first draft')).toBeInViewport(
    {ratio: 1},
  );
});

test('Undo returns a moved task to its day', async ({phone}) => {
  await openSampleCalendar(phone);
  await getDay(phone, '18 January').click();
  await phone.pressButton('Move to another day: Send first draft');
  await phone.pressButton(/A day later/);
  await expect(getDots(getDay(phone, '18 January'))).toHaveCount(0);

  await phone.pressButton('Undo');

  await expect(phone.getControl('checkbox', 'Send first draft')).toBeVisible();
});
