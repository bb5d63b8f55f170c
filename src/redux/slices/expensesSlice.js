import {createSlice} from '@reduxjs/toolkit';
import {getMonth} from '~domain/dates';
import {setToday} from './lifecycleSlice';

/**
 * The state of the expense screens. It is not persisted. A null `month` follows
 * the current month, and a null `category` matches every category.
 */
export const expensesSlice = createSlice({
  name: 'expenses',
  initialState: {
    currentMonth: null,
    month: null,
    category: null,
    openFormCount: 0,
  },
  reducers: {
    setListMonth: (state, {payload}) => {
      state.month = payload;
    },
    setListCategory: (state, {payload}) => {
      state.category = payload;
    },
    /** Changes the list's month and category so that it shows the expense in the payload. */
    revealExpense: (state, {payload: expense}) => {
      state.month = getMonth(expense.date);
      if (state.category !== expense.category) {
        state.category = null;
      }
    },
    openExpenseForm: state => {
      state.openFormCount += 1;
    },
    closeExpenseForm: state => {
      state.openFormCount -= 1;
    },
  },
  extraReducers: builder => {
    // An app that stays in memory into a new month must not open on the old one.
    builder.addCase(setToday, (state, {payload: today}) => {
      if (state.currentMonth !== getMonth(today)) {
        state.currentMonth = getMonth(today);
        state.month = null;
      }
    });
  },
  selectors: {
    selectChosenMonth: state => state.month,
    selectListCategory: state => state.category,
    selectIsExpenseFormOpen: state => state.openFormCount > 0,
  },
});

export const {
  setListMonth,
  setListCategory,
  revealExpense,
  openExpenseForm,
  closeExpenseForm,
} = expensesSlice.actions;
export const {selectChosenMonth, selectListCategory, selectIsExpenseFormOpen} =
  expensesSlice.selectors;
