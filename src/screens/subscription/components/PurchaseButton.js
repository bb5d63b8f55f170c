import {useTranslation} from 'react-i18next';
import {ActionButton, AppText} from '~components/Common';
import {normalizeTrial} from '~domain/subscription';

/** The button that buys `product`, followed by the price and renewal terms that both stores require beside it. */
export function PurchaseButton({product, ...buttonProps}) {
  const {t} = useTranslation();
  const trial = product.trial && normalizeTrial(product.trial);
  const price = t(`subscription.pricePer.${product.period}`, {
    price: product.displayPrice,
  });

  return (
    <>
      <ActionButton
        variant="accent"
        label={
          trial
            ? t(`subscription.startTrial.${trial.unit}`, {length: trial.count})
            : t('subscription.purchase')
        }
        {...buttonProps}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t(trial ? 'subscription.trialTerms' : 'subscription.renewalTerms', {
          price,
        })}
      </AppText>
    </>
  );
}
