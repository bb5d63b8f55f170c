import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import {useTranslation} from 'react-i18next';
import {
  Columns,
  EmptyView,
  HeaderAmountTile,
  Screen,
  ScreenHeader,
} from '~components/Common';
import {calculateProjectProfit, sumExpenses} from '~domain/expenses';
import {useDisplayedRecord} from '~hooks/useDisplayedRecord';
import {useProjectExpenses} from '~hooks/useExpenses';
import {useProject} from '~hooks/useProjects';
import {ExpenseDayList} from './components/ExpenseDayList';

/** Lists every expense of the project in route parameter `projectId`. */
export function ProjectExpensesScreen({route}) {
  const {t} = useTranslation();
  const project = useDisplayedRecord(useProject(route.params.projectId));
  const expenses = useProjectExpenses(route.params.projectId);
  if (!project) {
    return null;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('expenses.project.title')}
        subtitle={project.title}
        leading="back">
        <Columns gap={8}>
          <HeaderAmountTile
            label={t('expenses.project.total')}
            amount={sumExpenses(expenses)}
          />
          <HeaderAmountTile
            label={t('expenses.project.profit')}
            amount={calculateProjectProfit(project, expenses)}
          />
        </Columns>
      </ScreenHeader>
      <ExpenseDayList
        expenses={expenses}
        dateStyle="full"
        emptyView={
          <EmptyView
            icon={ReceiptJapaneseYen}
            title={t('expenses.project.emptyTitle')}
            message={t('expenses.project.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
