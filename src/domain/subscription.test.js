import {
  calculateYearlySavingPercent,
  getSubscriptionStatus,
  normalizeTrial,
} from './subscription';

const TODAY = '2027-01-15';
const START_OF_TODAY = new Date(2027, 0, 15).getTime();
const RENEWING_ENTITLEMENT = {
  isPro: true,
  productId: 'yearly',
  expiresAt: START_OF_TODAY,
  inTrial: false,
  willRenew: true,
};

test.each([
  ['free', {isPro: false, productId: null}],
  ['lapsed', {isPro: false}],
  ['renewing', {}],
  ['renewing', {expiresAt: null}],
  ['trial', {inTrial: true}],
  ['cancelled', {willRenew: false}],
  ['cancelled', {inTrial: true, willRenew: false}],
  ['unconfirmed', {expiresAt: START_OF_TODAY - 1}],
])('the status is %s with %j', (expectedStatus, fields) => {
  expect(
    getSubscriptionStatus({...RENEWING_ENTITLEMENT, ...fields}, TODAY),
  ).toBe(expectedStatus);
});

describe('the yearly saving', () => {
  const monthlyProduct = {period: 'month', priceMicros: 480e6};

  test('is rounded down, so it is never overstated', () => {
    expect(
      calculateYearlySavingPercent([
        monthlyProduct,
        {period: 'year', priceMicros: 4800e6},
      ]),
    ).toBe(16);
  });

  test('is 0 if the yearly plan costs more', () => {
    expect(
      calculateYearlySavingPercent([
        monthlyProduct,
        {period: 'year', priceMicros: 6000e6},
      ]),
    ).toBe(0);
  });

  test('is 0 without both plans', () => {
    expect(calculateYearlySavingPercent([monthlyProduct])).toBe(0);
  });
});

test.each([
  [
    {count: 2, unit: 'week'},
    {count: 14, unit: 'day'},
  ],
  [
    {count: 1, unit: 'month'},
    {count: 1, unit: 'month'},
  ],
])('normalizes trial %j to %j', (trial, expectedTrial) => {
  expect(normalizeTrial(trial)).toEqual(expectedTrial);
});
