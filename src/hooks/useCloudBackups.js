import {useIsFocused, useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {selectIsCloudActive} from '~redux/selectors/cloudSelectors';
import {
  selectBackups,
  selectHasOversizedReceipt,
  selectMissingReceiptCount,
} from '~redux/slices/cloudSlice';
import {
  createBackup,
  deleteCloudData,
  downloadBackup,
  refreshCloudData,
} from '~redux/thunks/backupThunks';
import {downloadMissingReceipts} from '~redux/thunks/cloudReceiptThunks';

/** Returns the backups, newest first, or null until they are loaded. */
export function useCloudBackups() {
  return useSelector(selectBackups);
}

export function useCloudReceipts() {
  const dispatch = useDispatch();
  return {
    missingCount: useSelector(selectMissingReceiptCount),
    hasOversizedReceipt: useSelector(selectHasOversizedReceipt),
    downloadReceipts: () =>
      dispatch(downloadMissingReceipts({isInteractive: true})),
  };
}

/** Refreshes the cloud data whenever the screen comes into view with a connection, as after signing in. */
export function useAutomaticCloudRefresh() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isCloudActive = useSelector(selectIsCloudActive);

  useEffect(() => {
    if (isFocused && isCloudActive) {
      // Closing Android's sign-in sheet is a return to the app, so an interactive request here would reopen it.
      dispatch(refreshCloudData({isInteractive: false}));
    }
  }, [dispatch, isCloudActive, isFocused]);
}

export function useCloudRefresh() {
  const dispatch = useDispatch();
  return () => dispatch(refreshCloudData({isInteractive: true}));
}

export function useBackupCreation() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();

  return async () => {
    if ((await dispatch(createBackup())) === 'succeeded') {
      showSnackbar({message: t('cloud.backedUp')});
    }
  };
}

/** `selectedBackup` is null, or a backup whose `path` is null until its file is downloaded. */
export function useBackupRestore() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const [selectedBackup, setSelectedBackup] = useState(null);

  async function openBackup(backup) {
    setSelectedBackup({...backup, path: null});
    const {outcome, path} = await dispatch(downloadBackup(backup.id));
    const shouldPreview = outcome === 'succeeded' && navigation.isFocused();
    setSelectedBackup(shouldPreview ? {...backup, path} : null);
    if (outcome !== 'succeeded' && outcome !== 'skipped') {
      showSnackbar({message: t(`cloud.failures.${outcome}`)});
    }
  }

  return {
    selectedBackup,
    openBackup,
    closeBackup: () => setSelectedBackup(null),
  };
}

export function useCloudDeletion() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const {confirmAction, showSnackbar} = useFeedback();

  async function runDeletion() {
    const outcome = await dispatch(deleteCloudData());
    if (outcome === 'succeeded') {
      showSnackbar({message: t('cloud.deleted')});
      return;
    }
    await confirmDeletion({
      icon: TriangleAlert,
      title: t('cloud.deleteFailedTitle'),
      message: t(`cloud.failures.${outcome}`),
      confirmLabel: t('common.retry'),
    });
  }

  async function confirmDeletion(dialog) {
    if (await confirmAction({...dialog, isDestructive: true})) {
      await runDeletion();
    }
  }

  return () =>
    confirmDeletion({
      icon: Trash2,
      title: t('cloud.deleteTitle'),
      message: t('cloud.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
}
