import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, BottomSheet, ListRow, RowList} from '~components/Common';
import {DatePicker} from '~components/Form';
import {listMoveShortcuts} from '~domain/calendar';
import {useCalendarItemActions} from '~hooks/useCalendarItemActions';
import {useFormatters} from '~hooks/useFormatters';
import {useToday} from '~hooks/useToday';
import {getAgendaItemTitle} from '~translations/agendaText';

const SHORTCUT_ICONS = {
  today: Sun,
  tomorrow: Sunrise,
  nextDay: Sunrise,
  nextWeek: ChevronsRight,
  monthEnd: CalendarCheck,
};

/** Moves agenda `item` to a date from a shortcut or from the system's picker. */
export function MoveItemSheet({item, onClose}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {moveItem} = useCalendarItemActions();
  const shortcuts = listMoveShortcuts(item.date, useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applyShortcut(date) {
    onClose();
    moveItem(item, date);
  }

  if (isPickerOpen) {
    return (
      <DatePicker
        title={t('calendar.move.title')}
        date={item.date}
        onChange={date => moveItem(item, date)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={t('calendar.move.title')}
      subtitle={`${getAgendaItemTitle(item, t)} · ${item.project.title}`}
      onClose={onClose}>
      <RowList>
        {shortcuts.map(({name, date}) => (
          <ListRow
            key={name}
            icon={SHORTCUT_ICONS[name]}
            tone="blue"
            title={t(`calendar.move.shortcuts.${name}`)}
            trailing={
              <AppText variant="caption" color="secondaryText">
                {formatDate(date, 'weekdayShort')}
              </AppText>
            }
            onPress={() => applyShortcut(date)}
          />
        ))}
        <ListRow
          icon={CalendarDays}
          title={t('calendar.move.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowList>
    </BottomSheet>
  );
}
