import {useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  EstimateNotice,
  RowCard,
  VirtualList,
} from '~components/Common';
import {ExpenseRow} from '~components/Expenses/ExpenseRow';
import {groupExpensesByDay} from '~domain/expenses';
import {useFormatters} from '~hooks/useFormatters';
import {useProject} from '~hooks/useProjects';
import {SPACING} from '~theme/metrics';

function ExpenseRowWithProject({expense}) {
  const project = useProject(expense.projectId);
  return <ExpenseRow expense={expense} detail={project?.title} />;
}

function ExpenseDay({day, dateStyle}) {
  const {formatDate} = useFormatters();
  return (
    <View style={styles.day}>
      <AppText variant="caption" color="secondaryText" role="heading">
        {formatDate(day.date, dateStyle)}
      </AppText>
      <RowCard>
        {day.expenses.map(expense => (
          <ExpenseRowWithProject key={expense.id} expense={expense} />
        ))}
      </RowCard>
    </View>
  );
}

function getDayKey(day) {
  return day.date;
}

/**
 * Lists sorted `expenses` in one card a day, under the date in `formatDate`'s `dateStyle`.
 * It scrolls to the top when `scrollResetKey` changes.
 */
export function ExpenseDayList({
  expenses,
  dateStyle,
  scrollResetKey,
  header,
  emptyView,
}) {
  const listRef = useRef(null);
  const days = useMemo(() => groupExpensesByDay(expenses), [expenses]);
  const renderDay = useCallback(
    ({item}) => <ExpenseDay day={item} dateStyle={dateStyle} />,
    [dateStyle],
  );

  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <VirtualList
      ref={listRef}
      data={days}
      keyExtractor={getDayKey}
      renderItem={renderDay}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      ListFooterComponent={EstimateNotice}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  day: {gap: 8},
  footer: {paddingTop: SPACING.cardGap},
});
