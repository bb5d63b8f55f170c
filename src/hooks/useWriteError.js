import {useDispatch, useSelector} from 'react-redux';
import {selectHasWriteError} from '~redux/slices/storageSlice';
import {persistState} from '~redux/thunks/storageThunks';

export function useWriteError() {
  const dispatch = useDispatch();
  return {
    hasWriteError: useSelector(selectHasWriteError),
    retryWrite: () => dispatch(persistState()),
  };
}
