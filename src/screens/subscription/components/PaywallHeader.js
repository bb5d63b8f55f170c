import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, IconButton} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {FREE_LIMITS} from '~domain/limits';
import {SPACING} from '~theme/metrics';

/** The fixed top of the navy header. The benefits continue it and scroll, so that the plans fit on a small phone. */
export function PaywallHeader({reason}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {t} = useTranslation();

  return (
    <View style={[styles.header, {paddingTop: insets.top + 6}]}>
      <View style={styles.titles}>
        <AppText variant="title" color="headerText" role="heading">
          Shimebi{' '}
          <AppText variant="title" color="accent">
            Pro
          </AppText>
        </AppText>
        <AppText variant="caption" color="headerSecondaryText">
          {t(`subscription.reasons.${reason}`, {maxCount: FREE_LIMITS[reason]})}
        </AppText>
      </View>
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="header"
        onPress={navigation.goBack}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SPACING.headerGutter,
    paddingBottom: 10,
    backgroundColor: palette.header,
  },
  titles: {flex: 1},
}));
