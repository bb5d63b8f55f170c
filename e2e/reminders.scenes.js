import {defineScenes} from './support/defineScenes';

defineScenes('reminders', async ({phone, t, dataset, captureScene}) => {
  const toggleSwitch = name => phone.pressControl('switch', name);
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.openTab(t('common.tabs.Settings'));
  await phone.pressButton(new RegExp(`^${t('reminders.heading')}`));
  await captureScene('reminders-off');

  await phone.updateFake('notifications', {
    promptAnswer: 'denied',
    isSchedulingFailing: true,
  });
  await toggleSwitch(t('reminders.mainSwitch'));
  await captureScene('reminders-denied');
  await phone.pressButton(t('reminders.openSettings'));
  await phone.pressControl('checkbox', 'Allow notifications');
  await phone.pressButton('Back to Shimebi');
  await phone.getText(t('reminders.scheduleError')).scrollIntoViewIfNeeded();
  await captureScene('reminders-error');

  await phone.updateFake('notifications', {isSchedulingFailing: false});
  await phone.pressButton(t('common.retry'));
  await captureScene('reminders-on');
  await phone.page.clock.fastForward('58:00');
  await phone.getText(t('common.estimateNotice')).scrollIntoViewIfNeeded();
  await captureScene('reminders-notification');
  await phone.pressButton('Dismiss notification');

  await toggleSwitch(t('reminders.kinds.payment'));
  await toggleSwitch(t('reminders.kinds.overdue'));
  await phone.getText(t('reminders.emptyMessage')).scrollIntoViewIfNeeded();
  await captureScene('reminders-empty');
  await phone.updateFake('billing', {plan: 'lapsed'});
  await captureScene('reminders-locked');
});
