import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {getToday} from '~domain/dates';
import {
  enterBackground,
  enterForeground,
  setDeviceLanguage,
  setToday,
} from '~redux/slices/lifecycleSlice';

/** Reports foreground changes, the device's language and each new day to the store. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const {device} = useServices();

  useEffect(() => {
    let midnightTimer;

    function updateToday() {
      dispatch(setToday(getToday()));
      midnightTimer = setTimeout(updateToday, startOfTomorrow() - Date.now());
    }

    function handleForegroundChange(isForeground) {
      clearTimeout(midnightTimer);
      if (isForeground) {
        updateToday();
        dispatch(setDeviceLanguage(device.getLanguage()));
        dispatch(enterForeground());
      } else {
        dispatch(enterBackground());
      }
    }

    handleForegroundChange(true);
    const unsubscribe = device.subscribeToForeground(handleForegroundChange);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [device, dispatch]);
}
