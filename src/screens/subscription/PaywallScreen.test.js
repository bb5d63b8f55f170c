import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEV_CONFIG} from '~dev/devConfig';
import {HomeScreen} from '~screens/home/HomeScreen';
import {updateBilling} from '~test/billing';
import {renderApp} from '~test/renderApp';
import {pressButton, pressControl} from '~test/userActions';

const TRIAL_LABEL = 'Start 7-day free trial';

async function openPaywall({
  plan,
  billingState,
  reason = 'upgrade',
  nextRoute,
} = {}) {
  const services = await renderApp({plan});
  await updateBilling(services, billingState);
  const {navigation} = screen.UNSAFE_getByType(HomeScreen).props;
  await act(async () => navigation.navigate('Paywall', {reason, nextRoute}));
  return services;
}

function queryPaywall() {
  return screen.queryByRole('heading', {name: 'Shimebi Pro'});
}

function queryTrialButton() {
  return screen.queryByRole('button', {name: TRIAL_LABEL});
}

describe('the offer', () => {
  test.each([
    ['projects', 'You’re using all 3 free projects.'],
    ['clients', 'You’re using all 3 free clients.'],
    ['expenses', 'You’re using all 10 free expenses for that month.'],
    ['documents', 'Quotes and invoices come with Pro.'],
    ['reports', 'Reports come with Pro.'],
    ['csv', 'CSV export comes with Pro.'],
    ['reminders', 'Reminders come with Pro.'],
    ['cloud', 'Cloud backup and sync come with Pro.'],
    ['widgets', 'Home-screen widgets come with Pro.'],
    ['upgrade', 'Everything from order to payment.'],
  ])('explains reason %s', async (reason, expectedText) => {
    await openPaywall({reason});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows both plans at the store’s prices', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', {name: /Yearly/})).toHaveTextContent(
      /save 16%¥4,800$/,
    );
    expect(screen.getByRole('radio', {name: /Monthly/})).toHaveTextContent(
      /¥480$/,
    );
  });

  test('shows an eligible user the trial badge and the price after the trial', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      /7 days free/,
    );
    expect(screen.getByText(/^Then ¥4,800 a year\./)).toBeOnTheScreen();
  });

  test('offers no trial to a user who has had one', async () => {
    await openPaywall({plan: 'lapsed'});

    expect(screen.queryByText(/days free|free trial/)).toBeNull();
    expect(screen.getByRole('button', {name: 'Purchase'})).toBeOnTheScreen();
  });

  test('states the selected plan’s price and how to cancel', async () => {
    await openPaywall({plan: 'lapsed'});

    await pressControl('radio', /Monthly/);

    expect(
      screen.getByText(
        '¥480 a month. Renews automatically until you cancel in your phone’s subscription settings.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Terms', DEV_CONFIG.termsUrl],
    ['Privacy', DEV_CONFIG.privacyUrl],
    ['Seller information', DEV_CONFIG.sellerInformationUrl],
  ])('links %s to the configured URL', async (label, expectedUrl) => {
    const {linking} = await openPaywall();

    await pressControl('link', label);

    expect(linking.state.getValue().openedUrl).toBe(expectedUrl);
  });

  test('shows the URL of a link that the phone cannot open', async () => {
    const {linking} = await openPaywall();
    jest.spyOn(linking, 'openUrl').mockRejectedValue(new Error('No handler'));

    await pressControl('link', 'Terms');

    expect(
      screen.getByText(`Could not open ${DEV_CONFIG.termsUrl}`),
    ).toBeOnTheScreen();
  });
});

describe('loading the prices', () => {
  test('offers no purchase until the store answers', async () => {
    await openPaywall({billingState: {connection: 'stalled'}});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(queryTrialButton()).toBeNull();
  });

  test('says that the store is unreachable', async () => {
    await openPaywall({billingState: {connection: 'unreachable'}});

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The store could not be reached/,
    );
  });

  test('Retry loads the plans', async () => {
    const services = await openPaywall({
      billingState: {connection: 'unreachable'},
    });
    await updateBilling(services, {connection: 'online'});

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('selects the monthly plan if the store returns no yearly plan', async () => {
    const services = await openPaywall({
      billingState: {connection: 'unreachable'},
    });
    await updateBilling(services, {connection: 'online'});
    const products = await services.billing.getProducts();
    jest
      .spyOn(services.billing, 'getProducts')
      .mockResolvedValue(products.filter(({period}) => period === 'month'));

    await pressButton('Retry');

    expect(screen.getByRole('radio', {name: /Monthly/})).toBeChecked();
  });
});

describe('a purchase', () => {
  test('buys the selected plan', async () => {
    const {billing} = await openPaywall();
    await pressControl('radio', /Monthly/);

    await pressButton(TRIAL_LABEL);

    expect(billing.state.getValue().productId).toBe(
      DEV_CONFIG.monthlyProductId,
    );
  });

  test('returns to the previous screen with a confirmation', async () => {
    await openPaywall();

    await pressButton(TRIAL_LABEL);

    expect(screen.getByRole('heading', {name: 'January'})).toBeOnTheScreen();
    expect(screen.getByText('Shimebi Pro is on')).toBeOnTheScreen();
  });

  test('continues to nextRoute with its parameters', async () => {
    await openPaywall({
      nextRoute: {name: 'ProjectForm', params: {deliveryDate: '2027-01-22'}},
    });

    await pressButton(TRIAL_LABEL);

    expect(
      screen.getByRole('button', {name: 'Delivery, 22 Jan 2027'}),
    ).toBeOnTheScreen();
  });

  test('leaves no Paywall behind nextRoute', async () => {
    await openPaywall({nextRoute: {name: 'ProjectForm'}});
    await pressButton(TRIAL_LABEL);

    await pressButton('Close');

    expect(screen.getByRole('heading', {name: 'January'})).toBeOnTheScreen();
  });

  test('disables the plans and both buttons while it runs', async () => {
    const services = await openPaywall();
    await updateBilling(services, {connection: 'stalled'});

    await pressButton(TRIAL_LABEL);

    expect(queryTrialButton()).toBeBusy();
    expect(screen.getByRole('radio', {name: /Monthly/})).toBeDisabled();
    expect(
      screen.getByRole('button', {name: 'Restore purchases'}),
    ).toBeDisabled();
  });

  test('starts once on a double tap', async () => {
    const {billing} = await openPaywall();
    jest.spyOn(billing, 'purchase');
    const button = queryTrialButton();

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('that the user cancels shows no error', async () => {
    await openPaywall({billingState: {purchaseResult: 'cancelled'}});

    await pressButton(TRIAL_LABEL);

    expect(queryTrialButton()).toBeEnabled();
    expect(screen.queryByText(/try again/)).toBeNull();
  });

  test.each([
    [{purchaseResult: 'failed'}, /^The purchase did not go through/],
    [{connection: 'unreachable'}, /^The store could not be reached/],
  ])(
    'that meets %j names the cause and can be repeated',
    async (billingState, expectedText) => {
      const services = await openPaywall();
      await updateBilling(services, billingState);

      await pressButton(TRIAL_LABEL);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(queryTrialButton()).toBeEnabled();
    },
  );

  test('that is pending cannot be repeated', async () => {
    await openPaywall({billingState: {purchaseResult: 'pending'}});

    await pressButton(TRIAL_LABEL);

    expect(
      screen.getByText(/waiting for approval or payment/),
    ).toBeOnTheScreen();
    expect(queryTrialButton()).toBeDisabled();
  });

  test('that is approved later closes the Paywall', async () => {
    const {billing} = await openPaywall({
      billingState: {purchaseResult: 'pending'},
    });
    await pressButton(TRIAL_LABEL);

    await act(async () => billing.approvePendingPurchase());

    expect(queryPaywall()).toBeNull();
  });

  test('that the store takes but does not confirm cannot be repeated', async () => {
    const {billing} = await openPaywall();
    jest
      .spyOn(billing, 'getEntitlement')
      .mockRejectedValue(new Error('Timeout'));

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(/^Your purchase went through/)).toBeOnTheScreen();
    expect(queryTrialButton()).toBeDisabled();
  });

  test('that finishes after the Paywall was closed does not navigate', async () => {
    const services = await openPaywall({nextRoute: {name: 'ProjectForm'}});
    await updateBilling(services, {connection: 'stalled'});
    await pressButton(TRIAL_LABEL);
    await pressButton('Close');

    await updateBilling(services, {connection: 'online'});

    expect(screen.getByRole('heading', {name: 'January'})).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test('closes the Paywall if the account has a subscription', async () => {
    await openPaywall({billingState: {hasUnsyncedPurchase: true}});

    await pressButton('Restore purchases');

    expect(queryPaywall()).toBeNull();
  });

  test('says so if there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(
      screen.getByText(/^No active subscription was found/),
    ).toBeOnTheScreen();
  });
});

describe('a user who already has Pro', () => {
  test('is offered no purchase', async () => {
    await openPaywall({plan: 'pro'});

    expect(screen.getByText('You already have Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Purchase'})).toBeNull();
  });

  test('can continue to nextRoute', async () => {
    await openPaywall({plan: 'pro', nextRoute: {name: 'Clients'}});

    await pressButton('Continue');

    expect(screen.getByRole('heading', {name: 'Clients'})).toBeOnTheScreen();
  });

  test('is offered the plans once the store reports a lapse', async () => {
    const services = await openPaywall({plan: 'pro'});

    await updateBilling(services, {plan: 'lapsed'});

    expect(screen.getByRole('button', {name: 'Purchase'})).toBeOnTheScreen();
  });
});
