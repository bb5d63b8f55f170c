import {
  NavigationContainerRefContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '~context/FeedbackContext';
import {useIsPro} from './useIsPro';

/**
 * Closes the Paywall and opens `nextRoute`, if given, as soon as the user gains Pro by any path.
 * A user who opened it with Pro (`isAlreadyPro`) stays until `exitPaywall` is called.
 */
export function usePaywallExit(nextRoute) {
  const navigation = useNavigation();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const [isAlreadyPro, setIsAlreadyPro] = useState(isPro);
  // The cached entitlement can turn out to have lapsed while the Paywall is open.
  if (isAlreadyPro && !isPro) {
    setIsAlreadyPro(false);
  }

  const exitPaywall = useCallback(() => {
    // A second call, as from a double tap, must not also close the screen beneath.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.goBack();
    if (nextRoute) {
      // The container dispatches from the focused screen, so it also reaches the routes of the current tab's stack.
      navigationContainer.navigate(nextRoute.name, nextRoute.params);
    }
  }, [navigation, navigationContainer, nextRoute]);

  useEffect(() => {
    if (isFocused && isPro && !isAlreadyPro) {
      showSnackbar({message: t('subscription.activated')});
      exitPaywall();
    }
  }, [exitPaywall, isFocused, isPro, showSnackbar, t, isAlreadyPro]);

  return {isAlreadyPro, exitPaywall};
}
