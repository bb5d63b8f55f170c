import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {DueDateLabel} from '~components/Agenda/DueDateLabel';
import {
  EstimateNotice,
  ListRow,
  NoticeBanner,
  RowCard,
  SectionHeading,
} from '~components/Common';
import {toCalendarDate} from '~domain/dates';
import {useUpcomingReminders} from '~hooks/useReminders';
import {REMINDER_APPEARANCE} from './reminderAppearance';

const MAX_ROW_COUNT = 5;

export function UpcomingReminders() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {reminders, hasScheduleError, retryScheduling} = useUpcomingReminders();
  const hasReminders = reminders.length > 0;

  if (hasScheduleError) {
    return (
      <NoticeBanner
        icon={TriangleAlert}
        tone="red"
        message={t('reminders.scheduleError')}
        actionLabel={t('common.retry')}
        onAction={retryScheduling}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title={t('reminders.upcomingHeading')}
        detail={hasReminders && t('reminders.upcomingCondition')}
      />
      <RowCard>
        {reminders
          .slice(0, MAX_ROW_COUNT)
          .map(({id, kind, projectId, title, body, timestamp}) => (
            <ListRow
              key={id}
              {...REMINDER_APPEARANCE[kind]}
              title={title}
              subtitle={body}
              trailing={<DueDateLabel date={toCalendarDate(timestamp)} />}
              onPress={() => navigation.navigate('ProjectDetail', {projectId})}
            />
          ))}
        {!hasReminders && (
          <ListRow
            icon={CalendarCheck}
            title={t('reminders.emptyTitle')}
            subtitle={t('reminders.emptyMessage')}
          />
        )}
      </RowCard>
      {hasReminders && <EstimateNotice />}
    </>
  );
}
