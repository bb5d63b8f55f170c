import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {EmptyView, Screen, ScreenHeader, ScrollBody} from '~components/Common';
import {SeeProButton} from '~components/Subscription/SeeProButton';
import {useReminderSettings} from '~hooks/useReminders';
import {MainSwitchCard} from './components/MainSwitchCard';
import {ReminderKinds} from './components/ReminderKinds';
import {UpcomingReminders} from './components/UpcomingReminders';

export function RemindersScreen() {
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
            <SeeProButton reason="reminders" />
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
