import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {formatYen} from '~domain/money';
import {EXPENSE_CATEGORIES, expenseFormSchema} from '~domain/schemas/expense';
import {
  selectExpense,
  selectLastUsedCategory,
} from '~redux/selectors/expenseSelectors';
import {closeExpenseForm, openExpenseForm} from '~redux/slices/expensesSlice';
import {deleteExpense, saveExpense} from '~redux/thunks/expenseThunks';
import {useCommit} from './useCommit';
import {useEditedRecord} from './useEditedRecord';
import {useReceiptPicker} from './useReceipts';
import {useToday} from './useToday';
import {useValidatedForm} from './useValidatedForm';

/**
 * Returns the form for expense `expenseId`, or for a new expense of project `projectId`.
 * `expense` is undefined for a new one. `saveValues` resolves to the saved expense, if any.
 */
export function useExpenseForm({expenseId, projectId = null}) {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const commitChange = useCommit();
  const expense = useEditedRecord(selectExpense, expenseId);
  const today = useToday();
  const lastUsedCategory = useSelector(selectLastUsedCategory);
  const newExpenseValues = {
    amount: '',
    date: today,
    category: lastUsedCategory ?? EXPENSE_CATEGORIES[0],
    projectId,
    memo: '',
    receiptPath: null,
  };
  const form = useValidatedForm(
    expenseFormSchema,
    expense
      ? {...expense, amount: formatYen(expense.amount)}
      : newExpenseValues,
  );
  const receiptPicker = useReceiptPicker(form);

  useEffect(() => {
    dispatch(openExpenseForm());
    return () => {
      dispatch(closeExpenseForm());
    };
  }, [dispatch]);

  async function saveValues(values) {
    // iOS closes its picker before it has loaded the photo, so Save can be pressed first.
    // If that photo then fails, the form stays open to say so, and the next Save goes through.
    if ((await receiptPicker.waitForPick()) === 'failed') {
      return undefined;
    }
    const receiptPath = form.getValues('receiptPath');
    const batch = commitChange(saveExpense(expense, {...values, receiptPath}));
    return batch?.expense[0];
  }

  function deleteWithUndo() {
    commitChange(deleteExpense(expense), {undoMessage: t('expenses.deleted')});
  }

  return {form, expense, receiptPicker, saveValues, deleteWithUndo};
}
