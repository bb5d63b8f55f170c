import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {IconButton, ScreenHeader, SearchField} from '~components/Common';
import {sumExpenses} from '~domain/expenses';
import {formatYen} from '~domain/money';
import {MonthSwitcher} from './MonthSwitcher';

/** `list` is the result of `useExpenseList`. */
export function ExpensesHeader({list, onAdd}) {
  const {t} = useTranslation();
  const total = sumExpenses(list.expenses);
  const subtitleParts = [
    list.category && t(`expenses.categories.${list.category}`),
    t('expenses.count', {count: list.expenses.length}),
    list.isSearching && formatYen(total),
  ];

  return (
    <ScreenHeader
      title={t('common.tabs.Expenses')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={
        <>
          {!list.isSearching && (
            <IconButton
              icon={Search}
              label={t('common.search')}
              variant="header"
              onPress={() => list.setQuery('')}
            />
          )}
          <IconButton
            icon={Plus}
            label={t('expenses.newTitle')}
            variant="accent"
            onPress={onAdd}
          />
        </>
      }>
      {list.isSearching ? (
        <SearchField
          placeholder={t('expenses.searchPlaceholder')}
          value={list.query}
          onChange={list.setQuery}
          onClose={() => list.setQuery(null)}
        />
      ) : (
        <MonthSwitcher
          month={list.month}
          total={total}
          onChange={list.setMonth}
        />
      )}
    </ScreenHeader>
  );
}
