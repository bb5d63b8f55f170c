import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  DetailRow,
  NoticeBanner,
  RowCard,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {LegalLinks} from '~components/Subscription/LegalLinks';
import {APP_VERSION} from '~config/appVersion';

const FIGURE_ICONS = {
  revenue: Package,
  profit: TrendingUp,
  receivables: Wallet,
  tax: Percent,
  withholding: HandCoins,
};

export function AboutScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading="back" title={t('settings.about.heading')} />
      <ScrollBody>
        <NoticeBanner message={t('settings.about.disclaimer')} />
        <RowCard>
          {Object.entries(FIGURE_ICONS).map(([figure, icon]) => (
            <DetailRow
              key={figure}
              icon={icon}
              label={t(`settings.about.figures.${figure}.name`)}
              value={t(`settings.about.figures.${figure}.definition`)}
            />
          ))}
        </RowCard>
        <View>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('settings.about.version', {version: APP_VERSION})}
          </AppText>
          <LegalLinks />
        </View>
      </ScrollBody>
    </Screen>
  );
}
