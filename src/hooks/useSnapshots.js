import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {selectSnapshots} from '~redux/slices/snapshotsSlice';
import {loadSnapshots, takeManualSnapshot} from '~redux/thunks/snapshotThunks';
import {usePressThrottle} from './usePressThrottle';

/** Lists the snapshot files on mount. Returns the snapshots slice, the newest whole snapshot's summary, and `reloadSnapshots`. */
export function useSnapshots() {
  const dispatch = useDispatch();
  const snapshots = useSelector(selectSnapshots);
  const reloadSnapshots = useCallback(() => {
    dispatch(loadSnapshots());
  }, [dispatch]);

  useEffect(reloadSnapshots, [reloadSnapshots]);

  return {
    ...snapshots,
    newestSummary: snapshots.summaries?.find(({errorCode}) => !errorCode),
    reloadSnapshots,
  };
}

export function useManualSnapshot() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const throttlePress = usePressThrottle();
  const [isRunning, setIsRunning] = useState(false);

  async function startSnapshot() {
    setIsRunning(true);
    const isTaken = await dispatch(takeManualSnapshot());
    setIsRunning(false);
    if (isTaken) {
      showSnackbar({message: t('recovery.backedUp')});
    }
  }

  return {isRunning, startSnapshot: throttlePress(startSnapshot)};
}
