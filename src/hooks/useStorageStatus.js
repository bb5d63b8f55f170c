import {useDispatch, useSelector} from 'react-redux';
import {selectStorageStatus} from '~redux/slices/storageSlice';
import {reloadStoredState} from '~redux/thunks/storageThunks';

export function useStorageStatus() {
  const dispatch = useDispatch();
  return {
    status: useSelector(selectStorageStatus),
    retryRead: () => dispatch(reloadStoredState()),
  };
}
