import {markDeleted} from '~domain/records';
import {selectExpense} from '~redux/selectors/expenseSelectors';
import {revealExpense} from '~redux/slices/expensesSlice';
import {createRecord} from '~services/createRecord';
import {commitRecords} from './recordThunks';

/** Saves form `values` onto `expense`, or as a new expense if `expense` is undefined. */
export function saveExpense(expense, values) {
  return dispatch => {
    const record = expense ? {...expense, ...values} : createRecord(values);
    const result = dispatch(commitRecords({expense: [record]}));
    if (result.batch) {
      dispatch(revealExpense(record));
    }
    return result;
  };
}

/** Deletes the newest version of `expense`, which a sync can change while a form holds it. */
export function deleteExpense(expense) {
  return (dispatch, getState) => {
    const newestVersion = selectExpense(getState(), expense.id) ?? expense;
    return dispatch(
      commitRecords({expense: [markDeleted(newestVersion, Date.now())]}),
    );
  };
}
