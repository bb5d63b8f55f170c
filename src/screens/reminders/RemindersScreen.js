import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {useReminderSettings} from '~hooks/useReminders';
import {MainSwitchCard} from './components/MainSwitchCard';
import {ReminderKinds} from './components/ReminderKinds';
import {UpcomingReminders} from './components/UpcomingReminders';

export function RemindersScreen({navigation}) {
  const {t} = useTranslation();
  const {status} = useReminderSettings();

  return (
    <Screen>
      <ScreenHeader
        title={t('reminders.heading')}
        subtitle={t('reminders.subtitle')}
        leading="back"
      />
      <ScrollBody>
        {status === 'locked' ? (
          <EmptyView
            icon={Bell}
            title={t('reminders.lockedTitle')}
            message={t('reminders.lockedMessage')}>
            <ActionButton
              label={t('common.seePro')}
              variant="accent"
              onPress={() =>
                navigation.navigate('Paywall', {reason: 'reminders'})
              }
            />
          </EmptyView>
        ) : (
          <>
            <MainSwitchCard />
            <ReminderKinds />
            {status === 'on' && <UpcomingReminders />}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
