import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionButton, EmptyView, Screen} from '~components/Common';
import {LegalLinks} from '~components/Subscription/LegalLinks';
import {createStylesHook} from '~context/PaletteContext';
import {usePaywallExit} from '~hooks/usePaywallExit';
import {RADII, SPACING} from '~theme/metrics';
import {BenefitList} from './components/BenefitList';
import {PaywallHeader} from './components/PaywallHeader';
import {PaywallOffer} from './components/PaywallOffer';

/**
 * Route parameter `reason` is the limit or feature that led here, or 'upgrade'.
 * `nextRoute`, `{name, params}`, opens after a purchase.
 */
export function PaywallScreen({route}) {
  const {reason, nextRoute} = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();
  const {isAlreadyPro, exitPaywall} = usePaywallExit(nextRoute);

  return (
    <Screen>
      <PaywallHeader reason={isAlreadyPro ? 'upgrade' : reason} />
      {/* A bounce would open a gap between the header and the benefits. */}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.benefits}>
          <BenefitList isOnHeader highlightedReason={reason} />
        </View>
        <View style={[styles.body, {paddingBottom: insets.bottom}]}>
          {isAlreadyPro ? (
            <EmptyView
              icon={BadgeCheck}
              title={t('subscription.alreadyProTitle')}
              message={t('subscription.alreadyProMessage')}>
              <ActionButton
                label={t('subscription.continue')}
                onPress={exitPaywall}
              />
            </EmptyView>
          ) : (
            <PaywallOffer reason={reason} />
          )}
          <LegalLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(palette => ({
  content: {flexGrow: 1},
  benefits: {
    paddingHorizontal: SPACING.headerGutter,
    paddingTop: 6,
    paddingBottom: 20,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: palette.header,
  },
  body: {flexGrow: 1, padding: SPACING.gutter},
}));
