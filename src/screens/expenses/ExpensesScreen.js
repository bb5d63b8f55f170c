import {StyleSheet, View} from 'react-native';
import {Screen} from '~components/Common';
import {LimitMeter} from '~components/Subscription/LimitMeter';
import {useExpenseList, useMonthExpenseCount} from '~hooks/useExpenses';
import {SPACING} from '~theme/metrics';
import {CategoryFilter} from './components/CategoryFilter';
import {ExpenseDayList} from './components/ExpenseDayList';
import {ExpensesEmptyView} from './components/ExpensesEmptyView';
import {ExpensesHeader} from './components/ExpensesHeader';

export function ExpensesScreen({navigation}) {
  const list = useExpenseList();
  const monthExpenseCount = useMonthExpenseCount(list.month);

  function openNewExpense() {
    // An open search could hide the new expense.
    list.setQuery(null);
    navigation.navigate('ExpenseForm');
  }

  const isMonthEmpty = !list.isSearching && monthExpenseCount === 0;
  const listHeader = (
    <View style={styles.listHeader}>
      <CategoryFilter value={list.category} onChange={list.setCategory} />
      {!list.isSearching && (
        <LimitMeter limit="expenses" usedCount={monthExpenseCount} />
      )}
    </View>
  );

  return (
    <Screen>
      <ExpensesHeader list={list} onAdd={openNewExpense} />
      <ExpenseDayList
        expenses={list.expenses}
        dateStyle={list.isSearching ? 'full' : 'weekdayLong'}
        scrollResetKey={list.query ?? list.month}
        header={isMonthEmpty && !list.category ? null : listHeader}
        emptyView={<ExpensesEmptyView list={list} onAdd={openNewExpense} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: SPACING.cardGap, marginBottom: SPACING.cardGap},
});
