import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyView, NoResultsView} from '~components/Common';
import {CATEGORY_APPEARANCE} from '~components/Expenses/categoryAppearance';
import {useFormatters} from '~hooks/useFormatters';

/** Says why `list`, the result of `useExpenseList`, has no expenses, and offers the next action. */
export function ExpensesEmptyView({list, onAdd}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();

  if (list.category) {
    return (
      <EmptyView
        icon={CATEGORY_APPEARANCE[list.category].icon}
        title={t('common.noResultsTitle')}
        message={t('expenses.filteredMessage', {
          category: t(`expenses.categories.${list.category}`),
        })}>
        <ActionButton
          label={t('expenses.clearFilter')}
          variant="outline"
          onPress={() => list.setCategory(null)}
        />
      </EmptyView>
    );
  }
  if (list.query?.trim()) {
    return <NoResultsView query={list.query} />;
  }
  return (
    <EmptyView
      icon={ReceiptJapaneseYen}
      title={t('expenses.emptyTitle', {month: formatMonth(list.month)})}
      message={t('expenses.emptyMessage')}>
      <ActionButton label={t('expenses.add')} onPress={onAdd} />
    </EmptyView>
  );
}
