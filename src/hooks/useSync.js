import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {
  selectSyncFailure,
  selectSyncState,
} from '~redux/selectors/cloudSelectors';
import {selectSettings, updateSettings} from '~redux/slices/settingsSlice';
import {adoptCloudAccount, runSync} from '~redux/thunks/syncThunks';

export function useSyncFailure() {
  return useSelector(selectSyncFailure);
}

/** Returns `{autoSyncOn, lastSyncAt, lastBackupAt}`. */
export function useCloudSettings() {
  const {autoSyncOn, lastSyncAt, lastBackupAt} = useSelector(selectSettings);
  return {autoSyncOn, lastSyncAt, lastBackupAt};
}

export function useDirtyRecordCount() {
  return useSelector(state => selectSyncState(state).dirtyIds.length);
}

export function useSyncActions() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const {confirmAction} = useFeedback();

  async function reviewAccountChange() {
    const isConfirmed = await confirmAction({
      icon: UserRound,
      tone: 'orange',
      title: t('cloud.adoptTitle'),
      message: t('cloud.adoptMessage'),
      confirmLabel: t('cloud.adopt'),
      cancelLabel: t('cloud.keepPaused'),
    });
    if (isConfirmed) {
      await dispatch(adoptCloudAccount());
    }
  }

  return {
    setAutoSync: autoSyncOn => dispatch(updateSettings({autoSyncOn})),
    startSync: () => dispatch(runSync({isInteractive: true})),
    reviewAccountChange,
  };
}
