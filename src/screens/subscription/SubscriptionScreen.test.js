import {screen} from '@testing-library/react-native';
import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {DEV_CONFIG} from '~dev/devConfig';
import {updateBilling} from '~test/billing';
import {renderApp} from '~test/renderApp';
import {openTab, pressButton} from '~test/userActions';

async function openSubscription(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  await pressButton(/^Shimebi Pro/);
  return services;
}

test.each([
  ['Not subscribed', {plan: 'free'}],
  ['Yearly · free trial until 22 Jan 2027', {plan: 'trial'}],
  ['Yearly · ends 22 Jan 2027', {plan: 'trial', willRenew: false}],
  ['Yearly · renews 15 Jan 2028', {plan: 'pro'}],
  [
    'Monthly · renews 15 Feb 2027',
    {plan: 'pro', productId: DEV_CONFIG.monthlyProductId},
  ],
  ['Yearly · waiting for the store', {plan: 'gracePeriod'}],
  ['Pro ended 12 Jan 2027', {plan: 'lapsed'}],
  ['Yearly · renews automatically', {plan: 'pro', store: 'googlePlay'}],
  [
    'Yearly · will not renew',
    {plan: 'pro', store: 'googlePlay', willRenew: false},
  ],
])('shows "%s" for %j', async (expectedSummary, billingState) => {
  const services = await openSubscription();

  await updateBilling(services, billingState);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('shows a lapse that Google Play reports only as no subscription', async () => {
  const services = await openSubscription({plan: 'pro'});

  await updateBilling(services, {plan: 'lapsed', store: 'googlePlay'});

  expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
});

test('shows a free user how much of each limit is used', async () => {
  await openSubscription({
    collections: {
      client: [buildClient({id: 'client-1'})],
      project: [
        buildProject(),
        buildProject(),
        buildProject({status: 'completed'}),
      ],
      expense: [
        buildExpense({date: '2027-01-31'}),
        buildExpense({date: '2026-12-31'}),
      ],
    },
  });

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('Manage subscription opens the store’s page', async () => {
  const {billing, linking} = await openSubscription({plan: 'pro'});

  await pressButton('Manage subscription');

  expect(linking.state.getValue().openedUrl).toBe(billing.managementUrl);
});

test('Restore purchases shows the restored subscription', async () => {
  const services = await openSubscription();
  await updateBilling(services, {hasUnsyncedPurchase: true});

  await pressButton('Restore purchases');

  expect(screen.getByText('Your subscription is restored')).toBeOnTheScreen();
  expect(screen.getByText('Yearly · renews 15 Jan 2028')).toBeOnTheScreen();
});

test('a restore that cannot reach the store keeps Pro', async () => {
  const services = await openSubscription({plan: 'pro'});
  await updateBilling(services, {connection: 'unreachable'});

  await pressButton('Restore purchases');

  expect(screen.getByText(/^The store could not be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Yearly · renews 15 Jan 2028')).toBeOnTheScreen();
});

test('a purchase clears the notice of an earlier empty restore', async () => {
  await openSubscription();
  await pressButton('Restore purchases');
  expect(screen.getByText(/^No active subscription/)).toBeOnTheScreen();

  await pressButton('See Pro');
  await pressButton('Start 7-day free trial');

  expect(screen.queryByText(/^No active subscription/)).toBeNull();
});
