import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {useServices} from '~context/ServicesContext';
import {buildRestorePreview} from '~domain/restore';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectNeedsRecovery} from '~redux/slices/storageSlice';
import {restoreSnapshot, undoRestore} from '~redux/thunks/restoreThunks';
import {readSnapshotFile} from '~services/snapshots/snapshotFile';
import {usePressThrottle} from './usePressThrottle';

const selectHasSynced = state => state.records.userId !== null;

/** Reads and validates the file at `path`. Returns `{}` until it returns `{snapshot}` or `{readErrorCode}`. */
function useSnapshotFile(path) {
  const {fileSystem} = useServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    readSnapshotFile(fileSystem, path).then(
      snapshot => isCurrent && setResult({path, snapshot}),
      error => isCurrent && setResult({path, readErrorCode: error.code}),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, path]);

  return result.path === path ? result : {};
}

/** Returns `announceRestore(undoState)`, which reports a finished restore and offers Undo unless `undoState` is null. */
function useRestoreAnnouncement() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const {showSnackbar, confirmAction} = useFeedback();

  async function runUndo(undoState) {
    try {
      await dispatch(undoRestore(undoState));
      showSnackbar({message: t('recovery.undone')});
    } catch (error) {
      const shouldRetry = await confirmAction({
        icon: TriangleAlert,
        tone: 'red',
        title: t('recovery.undoFailedTitle'),
        message: t(`recovery.errors.${error.code}`),
        confirmLabel: t('common.retry'),
      });
      if (shouldRetry) {
        await runUndo(undoState);
      }
    }
  }

  return undoState =>
    showSnackbar({
      message: t('recovery.restored'),
      actionLabel: t('common.undo'),
      onAction: undoState ? () => runUndo(undoState) : undefined,
    });
}

/**
 * Previews and restores the snapshot file at the absolute `path`. `preview` is null until the file is
 * validated. `readErrorCode` and `restoreErrorCode` are SnapshotError codes.
 */
export function useRestore(path, onRestored) {
  const dispatch = useDispatch();
  const throttlePress = usePressThrottle();
  const announceRestore = useRestoreAnnouncement();
  const {snapshot, readErrorCode} = useSnapshotFile(path);
  const [restoreErrorCode, setRestoreErrorCode] = useState(null);
  // Holds the preview still while the restore changes the store.
  const [confirmedCollections, setConfirmedCollections] = useState(null);
  const currentCollections = useSelector(selectCollections);
  const collections = confirmedCollections ?? currentCollections;

  const preview = useMemo(
    () =>
      snapshot ? buildRestorePreview(collections, snapshot.collections) : null,
    [collections, snapshot],
  );
  const isLaunchRecovery = useSelector(selectNeedsRecovery);
  const hasSameData = preview?.hasChanges === false && !isLaunchRecovery;

  async function startRestore() {
    setConfirmedCollections(collections);
    setRestoreErrorCode(null);
    try {
      announceRestore(await dispatch(restoreSnapshot(snapshot)));
    } catch (error) {
      setRestoreErrorCode(error.code);
      setConfirmedCollections(null);
      return;
    }
    onRestored();
  }

  return {
    preview,
    isRestorable: !readErrorCode && !hasSameData,
    readErrorCode,
    restoreErrorCode,
    isRestoring: confirmedCollections !== null,
    isLaunchRecovery,
    hasSynced: useSelector(selectHasSynced),
    startRestore: throttlePress(startRestore),
  };
}
