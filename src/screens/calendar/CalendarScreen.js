import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Screen} from '~components/Common';
import {listDayItems} from '~domain/calendar';
import {
  useDateSelection,
  useItemsByDate,
  useKindFilter,
} from '~hooks/useCalendar';
import {useFirstItemReveal} from '~hooks/useFirstItemReveal';
import {AddItemSheet} from './components/AddItemSheet';
import {CalendarHeader} from './components/CalendarHeader';
import {DayHeading} from './components/DayHeading';
import {BankHolidayNotice, HiddenItemsNotice} from './components/DayNotices';
import {EmptyDayCard} from './components/EmptyDayCard';
import {ItemList} from './components/ItemList';
import {KindLegend} from './components/KindLegend';
import {MonthGrid} from './components/MonthGrid';
import {MonthPaymentsCard} from './components/MonthPaymentsCard';
import {MonthSwipeArea} from './components/MonthSwipeArea';
import {OverdueButton} from './components/OverdueButton';

export function CalendarScreen() {
  const itemsByDate = useItemsByDate();
  const {visibleKinds, hiddenKinds, toggleKind, showAllKinds} = useKindFilter();
  const {selectedDate, month, selectDate, selectMonth} =
    useDateSelection(visibleKinds);
  const [isAdding, setIsAdding] = useState(false);
  const {listRef, revealFirstItem} = useFirstItemReveal();

  const showDate = useCallback(
    date => {
      selectDate(date);
      revealFirstItem();
    },
    [revealFirstItem, selectDate],
  );
  const startAdding = useCallback(
    date => {
      selectDate(date);
      setIsAdding(true);
    },
    [selectDate],
  );

  const items = listDayItems(itemsByDate, selectedDate, visibleKinds);
  const hiddenItems = listDayItems(itemsByDate, selectedDate, hiddenKinds);

  return (
    <Screen>
      <CalendarHeader
        month={month}
        onSelectMonth={selectMonth}
        onAdd={() => setIsAdding(true)}
      />
      <ItemList
        ref={listRef}
        items={items}
        header={
          <>
            <OverdueButton />
            <Card style={styles.monthCard}>
              <MonthSwipeArea month={month} onSelectMonth={selectMonth}>
                <MonthGrid
                  selectedDate={selectedDate}
                  visibleKinds={visibleKinds}
                  onPressDate={showDate}
                  onLongPressDate={startAdding}
                />
              </MonthSwipeArea>
              <KindLegend visibleKinds={visibleKinds} onToggle={toggleKind} />
            </Card>
            <DayHeading date={selectedDate} onSelectDate={selectDate} />
            <HiddenItemsNotice
              count={hiddenItems.length}
              onShowAll={showAllKinds}
            />
          </>
        }
        emptyView={
          <EmptyDayCard
            date={selectedDate}
            visibleKinds={visibleKinds}
            hasHiddenItems={hiddenItems.length > 0}
            onSelectDate={selectDate}
            onAdd={() => setIsAdding(true)}
          />
        }
        footer={
          <>
            <BankHolidayNotice items={items} />
            <MonthPaymentsCard month={month} />
          </>
        }
      />
      {isAdding && (
        <AddItemSheet
          date={selectedDate}
          onSelectDate={selectDate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthCard: {gap: 0, paddingHorizontal: 4, paddingTop: 10, paddingBottom: 2},
});
