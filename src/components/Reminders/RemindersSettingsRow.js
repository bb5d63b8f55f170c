import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {ProFeatureRow} from '~components/Subscription/ProFeatureRow';
import {useReminderSettings} from '~hooks/useReminders';

export function RemindersSettingsRow() {
  const {t} = useTranslation();
  const {status, timeText} = useReminderSettings();
  const isDenied = status === 'denied';

  return (
    <ProFeatureRow
      reason="reminders"
      routeName="Reminders"
      icon={isDenied ? BellOff : Bell}
      tone={isDenied ? 'orange' : 'slate'}
      title={t('reminders.heading')}
      subtitle={t(`reminders.statuses.${status}`, {time: timeText})}
    />
  );
}
