import {useSelector} from 'react-redux';
import {selectOperation} from '~redux/selectors/cloudSelectors';
import {selectIsOnline, selectIsSignInRequired} from '~redux/slices/cloudSlice';

export function useCloudStatus() {
  const isOnline = useSelector(selectIsOnline);
  const isSignInRequired = useSelector(selectIsSignInRequired);
  return {
    isOnline,
    isSignInRequired,
    isAvailable: isOnline && !isSignInRequired,
  };
}

/** Returns `{isRunning, progress, failure}` for the cloud operation `name`. */
export function useCloudOperation(name) {
  return useSelector(state => selectOperation(state, name));
}
