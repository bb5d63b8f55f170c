import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import {getMonth} from '~domain/dates';
import {calculateEstimate} from '~domain/estimates';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {selectToday} from '~redux/slices/lifecycleSlice';
import {
  buildLockedWidgetFile,
  buildWidgetFile,
  listEntryDates,
} from '~services/widgetFile';
import {selectOpenAgendaItems} from './homeSelectors';
import {selectLanguage} from './languageSelectors';
import {selectProjects} from './recordSelectors';

const MAX_ITEM_COUNT = 3;
// Most edits change neither the first items nor the revenue, and then the file is not rebuilt.
const KEEP_EQUAL_RESULT = {memoizeOptions: {resultEqualityCheck: isEqual}};

const selectEntryDates = createSelector([selectToday], listEntryDates);

const selectFirstAgendaItems = createSelector(
  [selectOpenAgendaItems],
  items => items.slice(0, MAX_ITEM_COUNT),
  KEEP_EQUAL_RESULT,
);

const selectRevenueByMonth = createSelector(
  [selectProjects, selectEntryDates],
  (projects, dates) =>
    Object.fromEntries(
      uniq(dates.map(getMonth)).map(month => [
        month,
        calculateEstimate(projects, [], month).revenue,
      ]),
    ),
  KEEP_EQUAL_RESULT,
);

const selectProWidgetFile = createSelector(
  [
    selectFirstAgendaItems,
    selectEntryDates,
    selectRevenueByMonth,
    selectLanguage,
  ],
  buildWidgetFile,
);

export function selectWidgetFile(state) {
  return selectIsPro(state)
    ? selectProWidgetFile(state)
    : buildLockedWidgetFile(selectLanguage(state));
}
