import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import {ExpenseFormScreen} from './ExpenseFormScreen';
import {ExpensesScreen} from './ExpensesScreen';
import {ProjectExpensesScreen} from './ProjectExpensesScreen';
import {ReceiptScreen} from './ReceiptScreen';

export const expensesRoutes = {
  tab: {name: 'Expenses', icon: ReceiptJapaneseYen, component: ExpensesScreen},
  stackScreens: {ProjectExpenses: ProjectExpensesScreen},
  fullScreens: {ExpenseForm: ExpenseFormScreen, Receipt: ReceiptScreen},
};
