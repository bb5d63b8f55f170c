import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton, AppText, Card, IconTile} from '~components/Common';
import {SeeProButton} from '~components/Subscription/SeeProButton';
import {useFeedback} from '~context/FeedbackContext';
import {useServices} from '~context/ServicesContext';
import {useBillingRequests} from '~hooks/useBilling';
import {useExternalLink} from '~hooks/useExternalLink';
import {useIsPro} from '~hooks/useIsPro';
import {useSubscription} from '~hooks/useSubscription';
import {OutcomeNotice} from './OutcomeNotice';
import {RestoreButton} from './RestoreButton';

function RestoreAction() {
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const {activeRequest, outcome, requestRestore} = useBillingRequests();

  async function handlePress() {
    if ((await requestRestore()) === 'succeeded') {
      showSnackbar({message: t('subscription.restored')});
    }
  }

  return (
    <>
      <RestoreButton activeRequest={activeRequest} onPress={handlePress} />
      <OutcomeNotice outcome={outcome} />
    </>
  );
}

export function SubscriptionCard() {
  const {t} = useTranslation();
  const {billing} = useServices();
  const openExternalLink = useExternalLink();
  const isPro = useIsPro();
  const {status, summary, explanation} = useSubscription();

  return (
    <Card>
      <View style={styles.statusRow}>
        <IconTile icon={Sparkles} tone={isPro ? 'orange' : 'slate'} size={44} />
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
      {!isPro && <SeeProButton reason="upgrade" />}
      {status !== 'free' && (
        <ActionButton
          variant={isPro ? 'primary' : 'outline'}
          label={t('subscription.manage')}
          trailingIcon={ExternalLink}
          onPress={() => openExternalLink(billing.managementUrl)}
        />
      )}
      {/* The key clears the last restore's notice, which a new status makes obsolete. */}
      <RestoreAction key={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  statusTexts: {flex: 1},
});
