import {useNavigation} from '@react-navigation/native';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ListRow,
  RowCard,
  SectionHeading,
  TextButton,
  ValueRow,
} from '~components/Common';
import {calculateProjectProfit, sumExpenses} from '~domain/expenses';
import {formatYen} from '~domain/money';
import {useProjectExpenses} from '~hooks/useExpenses';
import {useFormatters} from '~hooks/useFormatters';
import {ExpenseRow} from './ExpenseRow';

const MAX_ROW_COUNT = 5;

function ProfitSummary({project, expenses}) {
  const {t} = useTranslation();
  const profit = calculateProjectProfit(project, expenses);
  return (
    <View style={styles.summary}>
      <ValueRow
        label={t('projects.amount')}
        value={formatYen(project.amountExTax)}
      />
      <ValueRow
        label={t('expenses.project.total')}
        value={formatYen(-sumExpenses(expenses))}
      />
      <ValueRow
        label={t('expenses.project.profit')}
        value={formatYen(profit)}
        tone={profit < 0 ? 'red' : undefined}
        isEmphasized
      />
    </View>
  );
}

/** The project detail's section with `project`'s newest expenses and what is left after all of them. */
export function ProjectExpenses({project}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const expenses = useProjectExpenses(project.id);
  const openScreen = name => navigation.navigate(name, {projectId: project.id});

  return (
    <>
      <SectionHeading
        title={t('common.tabs.Expenses')}
        actionLabel={t('expenses.add')}
        onAction={() => openScreen('ExpenseForm')}
      />
      {expenses.length > 0 ? (
        <RowCard>
          {expenses.slice(0, MAX_ROW_COUNT).map(expense => (
            <ExpenseRow
              key={expense.id}
              expense={expense}
              detail={formatShortDate(expense.date)}
            />
          ))}
          {expenses.length > MAX_ROW_COUNT && (
            <TextButton
              label={t('expenses.project.seeAll', {
                totalCount: expenses.length,
              })}
              onPress={() => openScreen('ProjectExpenses')}
            />
          )}
          <ProfitSummary project={project} expenses={expenses} />
        </RowCard>
      ) : (
        <RowCard>
          <ListRow
            icon={ReceiptJapaneseYen}
            title={t('expenses.project.emptyTitle')}
            subtitle={t('expenses.project.emptyMessage')}
          />
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({summary: {gap: 4, paddingVertical: 12}});
