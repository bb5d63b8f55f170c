import {toCalendarDate} from './dates';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/**
 * Returns 'free', 'lapsed', 'trial', 'renewing', 'cancelled' (Pro until the period ends), or
 * 'unconfirmed' (Pro past its expiry date: a billing grace period, or a cache that could not be refreshed).
 */
export function getSubscriptionStatus(entitlement, today) {
  const {isPro, productId, expiresAt, inTrial, willRenew} = entitlement;
  if (!isPro) {
    return productId ? 'lapsed' : 'free';
  }
  if (expiresAt && toCalendarDate(expiresAt) < today) {
    return 'unconfirmed';
  }
  if (!willRenew) {
    return 'cancelled';
  }
  return inTrial ? 'trial' : 'renewing';
}

/** Returns the whole percent, rounded down, that the yearly product saves over 12 monthly payments, or 0. */
export function calculateYearlySavingPercent(products) {
  const yearlyProduct = products.find(({period}) => period === 'year');
  const monthlyProduct = products.find(({period}) => period === 'month');
  if (!yearlyProduct || !monthlyProduct) {
    return 0;
  }
  const monthlyTotal = monthlyProduct.priceMicros * MONTHS_PER_YEAR;
  const saving = Math.max(0, monthlyTotal - yearlyProduct.priceMicros);
  return Math.floor((saving * 100) / monthlyTotal);
}

/** Returns `trial` with weeks converted to days, because the stores report a 7-day trial either way. */
export function normalizeTrial(trial) {
  return trial.unit === 'week'
    ? {count: trial.count * DAYS_PER_WEEK, unit: 'day'}
    : trial;
}
