import {useTranslation} from 'react-i18next';
import {
  Card,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeading,
} from '~components/Common';
import {LegalLinks} from '~components/Subscription/LegalLinks';
import {useIsPro} from '~hooks/useIsPro';
import {BenefitList} from './components/BenefitList';
import {LimitUsageCard} from './components/LimitUsageCard';
import {SubscriptionCard} from './components/SubscriptionCard';

export function SubscriptionScreen() {
  const {t} = useTranslation();
  const isPro = useIsPro();

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('subscription.heading')} />
      <ScrollBody>
        <SubscriptionCard />
        {!isPro && (
          <>
            <SectionHeading title={t('subscription.usageHeading')} />
            <LimitUsageCard />
          </>
        )}
        <SectionHeading title={t('subscription.benefitsHeading')} />
        <Card>
          <BenefitList />
        </Card>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
