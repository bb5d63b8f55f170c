import {useDispatch, useSelector} from 'react-redux';
import {createEmptyCollections} from '~domain/records';
import {selectStorageStatus} from '~redux/slices/storageSlice';
import {reloadStoredState, startNewDatabase} from '~redux/thunks/storageThunks';

export function useStorageStatus() {
  const dispatch = useDispatch();
  return {
    status: useSelector(selectStorageStatus),
    retryRead: () => dispatch(reloadStoredState()),
    startEmptyDatabase: () =>
      dispatch(startNewDatabase(createEmptyCollections())),
  };
}
