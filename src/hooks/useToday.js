import {useSelector} from 'react-redux';
import {selectToday} from '~redux/slices/lifecycleSlice';

/** Returns the local calendar date, and re-renders at midnight. */
export function useToday() {
  return useSelector(selectToday);
}
