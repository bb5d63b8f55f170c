import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';
import {AGENDA_KINDS} from '~domain/agenda';
import {getInitialDate, summarizeMonthPayments} from '~domain/calendar';
import {getMonth} from '~domain/dates';
import {
  selectItemsByDate,
  selectOverdueItems,
} from '~redux/selectors/calendarSelectors';
import {useFormatters} from './useFormatters';
import {useToday} from './useToday';

export function useItemsByDate() {
  return useSelector(selectItemsByDate);
}

export function useOverdueItems() {
  return useSelector(selectOverdueItems);
}

export function useMonthPayments(month) {
  const itemsByDate = useItemsByDate();
  return useMemo(
    () => summarizeMonthPayments(itemsByDate, month),
    [itemsByDate, month],
  );
}

/** Holds which kinds of item the calendar shows. */
export function useKindFilter() {
  const [hiddenKinds, setHiddenKinds] = useState([]);
  return {
    hiddenKinds,
    visibleKinds: difference(AGENDA_KINDS, hiddenKinds),
    toggleKind: kind => setHiddenKinds(kinds => xor(kinds, [kind])),
    showAllKinds: () => setHiddenKinds([]),
  };
}

/** Holds the selected date, whose month is the displayed one. Until the user selects a date, it follows today. */
export function useDateSelection(visibleKinds) {
  const itemsByDate = useItemsByDate();
  const today = useToday();
  const {formatMonth} = useFormatters();
  const [userSelectedDate, selectDate] = useState(null);
  const selectedDate = userSelectedDate ?? today;

  function selectMonth(month) {
    selectDate(getInitialDate(itemsByDate, month, visibleKinds, today));
    AccessibilityInfo.announceForAccessibility(formatMonth(month));
  }

  return {selectedDate, month: getMonth(selectedDate), selectDate, selectMonth};
}
