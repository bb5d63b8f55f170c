import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {selectNeedsPro} from '~redux/selectors/limitSelectors';

/**
 * Returns `openGatedScreen(reason, name, params)`. It opens route `name`, or, if `reason` needs Pro,
 * the Paywall, which continues to that route after a purchase.
 */
export function useGatedNavigation() {
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    (reason, name, params) => {
      if (selectNeedsPro(store.getState(), reason)) {
        navigation.navigate('Paywall', {reason, nextRoute: {name, params}});
      } else {
        navigation.navigate(name, params);
      }
    },
    [navigation, store],
  );
}
