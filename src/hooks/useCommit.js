import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {listRecordIds} from '~domain/records';
import {undoCommit} from '~redux/thunks/recordThunks';

/**
 * Returns `commitChange(thunk, {undoMessage})` for a thunk that returns the result of `commitRecords`.
 * If a free limit blocks the change, it opens the Paywall and returns null. Otherwise it
 * returns the saved batch, and shows `undoMessage`, if given, with an Undo action.
 */
export function useCommit() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();

  return useCallback(
    (thunk, {undoMessage} = {}) => {
      const {exceededLimit, batch, undoPatches} = dispatch(thunk);
      if (exceededLimit) {
        navigation.navigate('Paywall', {reason: exceededLimit});
        return null;
      }
      // A thunk writes nothing if a sync has made its action stale.
      if (undoMessage && listRecordIds(batch).length > 0) {
        showSnackbar({
          message: undoMessage,
          actionLabel: t('common.undo'),
          onAction: () => dispatch(undoCommit(undoPatches)),
        });
      }
      return batch;
    },
    [dispatch, navigation, showSnackbar, t],
  );
}
