import {useSelector} from 'react-redux';
import {selectIsPro} from '~redux/slices/entitlementSlice';

export function useIsPro() {
  return useSelector(selectIsPro);
}
