import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEV_CONFIG} from '~dev/devConfig';
import {openPaywall, updateBilling} from '~test/billing';
import {pressButton, pressControl} from '~test/userActions';

const TRIAL_LABEL = 'Start 7-day free trial';

function queryPaywall() {
  return screen.queryByRole('heading', {name: 'Shimebi Pro'});
}

function queryTrialButton() {
  return screen.queryByRole('button', {name: TRIAL_LABEL});
}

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
