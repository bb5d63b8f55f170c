import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import {ListRow, RowCard} from '~components/Common';
import {findFirstItemDate, listDayItems} from '~domain/calendar';
import {shiftDate} from '~domain/dates';
import {useItemsByDate} from '~hooks/useCalendar';
import {useFormatters} from '~hooks/useFormatters';
import {getAgendaItemTitle} from '~translations/agendaText';

/** Leads from `date` to the next day with a visible item, or offers to add one if no such day follows. */
export function EmptyDayCard({
  date,
  visibleKinds,
  hasHiddenItems,
  onSelectDate,
  onAdd,
}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const itemsByDate = useItemsByDate();
  const title = t(
    hasHiddenItems
      ? 'calendar.emptyDay.filteredTitle'
      : 'calendar.emptyDay.title',
  );
  const nextDate = findFirstItemDate(
    itemsByDate,
    shiftDate(date, 1),
    visibleKinds,
  );

  if (nextDate === null) {
    return (
      <RowCard>
        <ListRow
          icon={CalendarPlus}
          title={title}
          subtitle={t('calendar.emptyDay.addHint')}
          onPress={onAdd}
        />
      </RowCard>
    );
  }

  const [nextItem] = listDayItems(itemsByDate, nextDate, visibleKinds);
  return (
    <RowCard>
      <ListRow
        icon={CalendarArrowDown}
        title={title}
        subtitle={t('calendar.emptyDay.next', {
          date: formatShortDate(nextDate),
          title: getAgendaItemTitle(nextItem, t),
        })}
        onPress={() => onSelectDate(nextDate)}
      />
    </RowCard>
  );
}
