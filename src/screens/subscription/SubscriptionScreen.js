import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppText,
  Card,
  IconTile,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeading,
} from '~components/Common';
import {LegalLinks} from '~components/Subscription/LegalLinks';
import {useFeedback} from '~context/FeedbackContext';
import {useServices} from '~context/ServicesContext';
import {useBillingRequests} from '~hooks/useBilling';
import {useExternalLink} from '~hooks/useExternalLink';
import {useIsPro} from '~hooks/useIsPro';
import {useSubscription} from '~hooks/useSubscription';
import {BenefitList} from './components/BenefitList';
import {LimitUsageCard} from './components/LimitUsageCard';
import {OutcomeNotice} from './components/OutcomeNotice';
import {RestoreButton} from './components/RestoreButton';

export function SubscriptionScreen({navigation}) {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {showSnackbar} = useFeedback();
  const openExternalLink = useExternalLink();
  const isPro = useIsPro();
  const {status, summary, explanation} = useSubscription();
  const {activeRequest, outcome, requestRestore} = useBillingRequests();

  async function restorePurchases() {
    if ((await requestRestore()) === 'succeeded') {
      showSnackbar({message: t('subscription.restored')});
    }
  }

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('subscription.heading')} />
      <ScrollBody>
        <Card>
          <View style={styles.statusRow}>
            <IconTile
              icon={Sparkles}
              tone={isPro ? 'orange' : 'slate'}
              size={44}
            />
            <View style={styles.statusTexts}>
              <AppText variant="section" role="heading">
                {t(isPro ? 'subscription.proName' : 'subscription.freeName')}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {summary}
              </AppText>
            </View>
          </View>
          <AppText>{explanation}</AppText>
          {!isPro && (
            <ActionButton
              variant="accent"
              label={t('common.seePro')}
              onPress={() =>
                navigation.navigate('Paywall', {reason: 'upgrade'})
              }
            />
          )}
          {status !== 'free' && (
            <ActionButton
              variant={isPro ? 'primary' : 'outline'}
              label={t('subscription.manage')}
              trailingIcon={ExternalLink}
              onPress={() => openExternalLink(billing.managementUrl)}
            />
          )}
          <RestoreButton
            activeRequest={activeRequest}
            onPress={restorePurchases}
          />
          <OutcomeNotice outcome={outcome} />
        </Card>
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

const styles = StyleSheet.create({
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  statusTexts: {flex: 1},
});
