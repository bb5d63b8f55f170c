import {screen} from '@testing-library/react-native';
import {DEV_CONFIG} from '~dev/devConfig';
import {openPaywall, updateBilling} from '~test/billing';
import {pressButton, pressControl} from '~test/userActions';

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
    expect(screen.queryByRole('button', {name: /free trial/})).toBeNull();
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
