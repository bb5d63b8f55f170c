import {defineScenes} from './support/defineScenes';

async function openSubscription(phone, t) {
  await phone.openTab(t('common.tabs.Settings'));
  await phone.pressButton(/^Shimebi Pro/);
}

async function changeSubscription(phone, billingState) {
  await phone.updateFake('device', {isForeground: false});
  await phone.updateFake('billing', billingState);
  await phone.updateFake('device', {isForeground: true});
}

defineScenes('paywall', async ({phone, t, dataset, captureScene}) => {
  const trialLabel = t('subscription.startTrial.day', {length: 7});
  await phone.launchApp({dataset});
  await phone.openTab(t('common.tabs.Projects'));
  await phone.updateFake('billing', {connection: 'stalled'});
  await phone.pressButton(t('projects.newTitle'));
  await captureScene('paywall-loading');
  await phone.updateFake('billing', {connection: 'unreachable'});
  await captureScene('paywall-unreachable');
  await phone.updateFake('billing', {connection: 'online'});
  await phone.pressButton(t('common.retry'));
  await captureScene('paywall');
  await phone.pressButton(t('subscription.restore'));
  await captureScene('paywall-nothing-to-restore');
  await phone.updateFake('billing', {connection: 'stalled'});
  await phone.pressButton(trialLabel);
  await captureScene('paywall-purchasing');
  await phone.updateFake('billing', {
    connection: 'online',
    purchaseResult: 'failed',
  });
  await captureScene('paywall-failed');
  await phone.updateFake('billing', {purchaseResult: 'pending'});
  await phone.pressButton(trialLabel);
  await captureScene('paywall-pending');
});

defineScenes('subscription', async ({phone, t, dataset, captureScene}) => {
  await phone.launchApp({dataset});
  await openSubscription(phone, t);
  await captureScene('subscription-free');
  await phone.pressButton(t('common.seePro'));
  await phone.pressButton(t('subscription.startTrial.day', {length: 7}));
  await captureScene('subscription-trial');
  await changeSubscription(phone, {plan: 'pro'});
  await captureScene('subscription-renewing');
  await changeSubscription(phone, {plan: 'gracePeriod'});
  await captureScene('subscription-unconfirmed');
  await changeSubscription(phone, {plan: 'pro', willRenew: false});
  await captureScene('subscription-cancelled');
  await changeSubscription(phone, {store: 'googlePlay', willRenew: true});
  await captureScene('subscription-without-expiry');
  await changeSubscription(phone, {plan: 'lapsed', store: 'appStore'});
  await captureScene('subscription-lapsed');
  await phone.pressButton(t('common.seePro'));
  await captureScene('paywall-lapsed');
});

defineScenes('settings', async ({phone, t, dataset, captureScene}) => {
  const pressRow = title => phone.pressButton(new RegExp(`^${title}`));
  await phone.launchApp({dataset});
  await phone.openTab(t('common.tabs.Settings'));
  await captureScene('settings-free');
  await changeSubscription(phone, {plan: 'pro'});
  await captureScene('settings');
  await pressRow(t('settings.preferences.language.title'));
  await captureScene('settings-language');
  await phone.pressButton(t('common.close'));
  await pressRow(t('settings.widget.heading'));
  await captureScene('settings-widget-guide');
  await phone.pressButton(t('common.back'));
  await pressRow(t('settings.about.heading'));
  await captureScene('settings-about');
  await phone.pressButton(t('common.back'));
  await pressRow(t('profile.heading'));
  await captureScene('profile-form');
  await phone.fillField(t('profile.businessName'), '');
  await phone.fillField(t('profile.registrationNumber'), 'T123');
  await phone.pressButton(t('profile.save'));
  await captureScene('profile-form-errors');
});
