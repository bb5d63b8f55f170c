import {useTranslation} from 'react-i18next';
import {AppText, StatusChip} from '~components/Common';
import {useToday} from '~hooks/useToday';
import {describeDueDate} from '~translations/agendaText';

const URGENCY_TONES = {overdue: 'red', today: 'orange'};

/** The due `date` of an open item: a chip if it is today or overdue, else plain text. */
export function DueDateLabel({date}) {
  const {i18n} = useTranslation();
  const {label, urgency} = describeDueDate(date, useToday(), i18n.language);

  return urgency === 'upcoming' ? (
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
  ) : (
    <StatusChip label={label} tone={URGENCY_TONES[urgency]} />
  );
}
