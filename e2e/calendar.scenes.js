import escapeRegExp from 'lodash/escapeRegExp';
import {toCalendarDate} from '~domain/dates';
import {TEST_NOW} from '~test/clock';
import {createFormatters} from '~translations/formatters';
import {defineScenes} from './support/defineScenes';

/** Presses the button whose name starts with `date` in `style`: a day of the grid, or the month title. */
function pressDate(phone, date, style = 'weekdayLong') {
  const {formatDate} = createFormatters(
    phone.language,
    toCalendarDate(TEST_NOW),
  );
  return phone.pressButton(
    new RegExp(`^${escapeRegExp(formatDate(date, style))}`),
  );
}

defineScenes('empty calendar', async ({phone, t, captureScene}) => {
  await phone.launchApp();
  await phone.openTab(t('common.tabs.Calendar'));
  await captureScene('calendar-empty');
  await phone.pressButton(t('calendar.add.title'));
  await captureScene('calendar-add-menu');
});

defineScenes('calendar days', async ({phone, t, dataset, captureScene}) => {
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.openTab(t('common.tabs.Calendar'));
  await captureScene('calendar');
  await pressDate(phone, '2027-01-11');
  await captureScene('calendar-holiday');
  await pressDate(phone, '2027-01-22');
  await phone.getText(t('common.estimateNotice')).scrollIntoViewIfNeeded();
  await captureScene('calendar-day');
  await phone.pressControl('checkbox', t('agenda.kinds.delivery'));
  await captureScene('calendar-filtered');
  await pressDate(phone, '2027-01-01', 'monthAndYear');
  await phone.pressButton(t('common.arrows.previous.year'));
  await captureScene('calendar-month-picker');
  await phone.pressControl('radio', /September|10月/);
  await captureScene('calendar-longest-title');
});

defineScenes('calendar actions', async ({phone, t, dataset, captureScene}) => {
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.openTab(t('common.tabs.Calendar'));
  await phone.pressButton(new RegExp(t('calendar.move.title')));
  await captureScene('calendar-move');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('calendar.add.title'));
  await phone.pressButton(new RegExp(t('tasks.add')));
  await phone.pressButton(t('tasks.save'));
  await captureScene('calendar-new-task');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(
    new RegExp(t('calendar.payments.title', {month: '.+'})),
  );
  await captureScene('calendar-payments');
  await phone.pressButton(t('common.back'));
  await phone
    .getControl('button', new RegExp(t('calendar.overdue.title'), 'i'))
    .first()
    .click();
  await captureScene('calendar-overdue');
  await phone.pressButton(t('projects.advanceTo.paid'));
  await captureScene('calendar-overdue-empty');
});
