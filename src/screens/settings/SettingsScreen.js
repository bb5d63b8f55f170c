import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {CloudSettingsRow} from '~components/Cloud/CloudSettingsRow';
import {
  AppText,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {RecoverySettingsRow} from '~components/Recovery/RecoverySettingsRow';
import {RemindersSettingsRow} from '~components/Reminders/RemindersSettingsRow';
import {ProFeatureRow} from '~components/Subscription/ProFeatureRow';
import {useSubscription} from '~hooks/useSubscription';
import {PreferenceRow} from './components/PreferenceRow';

function SettingsGroup({title, children}) {
  return (
    <>
      <AppText variant="caption" color="secondaryText" role="heading">
        {title}
      </AppText>
      <RowCard>{children}</RowCard>
    </>
  );
}

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {summary} = useSubscription();

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Settings')} />
      <ScrollBody>
        <RowCard>
          <ListRow
            icon={Sparkles}
            tone="orange"
            title={t('subscription.proName')}
            subtitle={summary}
            onPress={() => navigation.navigate('Subscription')}
          />
        </RowCard>
        <SettingsGroup title={t('settings.groups.business')}>
          <ListRow
            icon={Store}
            title={t('profile.heading')}
            subtitle={t('profile.purpose')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
          <RemindersSettingsRow />
          <ProFeatureRow
            reason="reports"
            routeName="Reports"
            icon={ChartColumn}
            title={t('settings.reports')}
            subtitle={t('settings.reportsSummary')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.data')}>
          <RecoverySettingsRow />
          <CloudSettingsRow />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.app')}>
          <PreferenceRow
            name="language"
            icon={Languages}
            values={['system', 'ja', 'en']}
          />
          <PreferenceRow
            name="appearance"
            icon={Moon}
            values={['system', 'light', 'dark']}
          />
          <ProFeatureRow
            reason="widgets"
            routeName="WidgetGuide"
            icon={LayoutGrid}
            title={t('settings.widget.heading')}
            subtitle={t('settings.widget.summary')}
          />
          <ListRow
            icon={Info}
            title={t('settings.about.heading')}
            subtitle={t('settings.about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}
