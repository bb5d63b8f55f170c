import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {toCalendarDate} from '~domain/dates';
import {getSubscriptionStatus} from '~domain/subscription';
import {selectLimitUsage} from '~redux/selectors/limitSelectors';
import {selectEntitlement} from '~redux/slices/entitlementSlice';
import {useFormatters} from './useFormatters';
import {useToday} from './useToday';

/** Returns the subscription's `status` (see `getSubscriptionStatus`), with a one-line `summary` and an `explanation`. */
export function useSubscription() {
  const {t} = useTranslation();
  const {config} = useServices();
  const {formatDate} = useFormatters();
  const entitlement = useSelector(selectEntitlement);
  const status = getSubscriptionStatus(entitlement, useToday());
  const {productId, expiresAt} = entitlement;
  const period = productId === config.yearlyProductId ? 'year' : 'month';
  const textKey = `subscription.${expiresAt ? 'dated' : 'undated'}.${status}`;
  const textValues = {
    plan: t(`subscription.plans.${period}`),
    date: expiresAt && formatDate(toCalendarDate(expiresAt), 'medium'),
  };

  return {
    status,
    summary: t(`${textKey}.summary`, textValues),
    explanation: t(`${textKey}.explanation`, textValues),
  };
}

export function useLimitUsage() {
  return useSelector(selectLimitUsage);
}
