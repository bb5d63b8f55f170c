import {lightFormat} from 'date-fns/lightFormat';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  AppText,
  ListRow,
  RowCard,
  SwitchRow,
} from '~components/Common';
import {useServices} from '~context/ServicesContext';
import {toLocalTimestamp} from '~domain/reminders';
import {useReminderSettings} from '~hooks/useReminders';
import {useToday} from '~hooks/useToday';

function ReminderTimeRow() {
  const {t} = useTranslation();
  const {SystemDateTimePicker} = useServices();
  const today = useToday();
  const {settings, timeText, changeSettings} = useReminderSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveTime(value) {
    setIsPickerOpen(false);
    changeSettings({reminderTime: lightFormat(value, 'HH:mm')});
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('reminders.time')}
        trailing={
          <AppText variant="section" color="link">
            {timeText}
          </AppText>
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SystemDateTimePicker
          mode="time"
          title={t('reminders.time')}
          value={new Date(toLocalTimestamp(today, settings.reminderTime))}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function MainSwitchCard() {
  const {t} = useTranslation();
  const {status, setRemindersOn, openSystemSettings} = useReminderSettings();
  const isDenied = status === 'denied';

  return (
    <RowCard>
      <SwitchRow
        icon={isDenied ? BellOff : Bell}
        tone={isDenied ? 'orange' : 'blue'}
        title={t('reminders.mainSwitch')}
        subtitle={t(
          isDenied ? 'reminders.statuses.denied' : 'reminders.mainSwitchHint',
        )}
        value={status === 'on'}
        onChange={setRemindersOn}
      />
      {status === 'on' && <ReminderTimeRow />}
      {isDenied && (
        <ActionButton
          label={t('reminders.openSettings')}
          onPress={openSystemSettings}
          style={styles.settingsButton}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({settingsButton: {marginVertical: 14}});
