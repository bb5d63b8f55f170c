import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {useHasOverlay} from '~components/Overlay/OverlayProvider';
import {useServices} from '~context/ServicesContext';
import {parseDeepLink} from '~domain/deepLinks';
import {selectProject} from '~redux/selectors/recordSelectors';
import {selectIsPro} from '~redux/slices/entitlementSlice';

/** The action removes every full screen, so a form with unsaved input can ask first and then repeat it. */
function createHomeTabAction(params) {
  return CommonActions.navigate(
    'Tabs',
    {screen: 'HomeTab', params},
    {pop: true},
  );
}

function createLinkAction(state, {target, projectId}) {
  if (target === 'project' && selectProject(state, projectId)) {
    return createHomeTabAction({
      screen: 'ProjectDetail',
      params: {projectId},
      initial: false,
    });
  }
  if (target === 'pro' && !selectIsPro(state)) {
    return CommonActions.navigate('Paywall', {reason: 'widgets'});
  }
  return createHomeTabAction({screen: 'Home', pop: true});
}

/** Opens the target of each `shimebi://` link and pressed notification, including the one that launched the app. */
export function useDeepLinks() {
  const navigation = useNavigation();
  const store = useStore();
  const {linking, notifications} = useServices();
  const hasOverlay = useHasOverlay();
  const [pendingLink, setPendingLink] = useState(null);

  // An open sheet can hold typed input, and belongs to the screen that the link would replace.
  useEffect(() => {
    if (pendingLink && !hasOverlay) {
      setPendingLink(null);
      navigation.dispatch(createLinkAction(store.getState(), pendingLink));
    }
  }, [hasOverlay, navigation, pendingLink, store]);

  useEffect(() => {
    const openUrl = url => setPendingLink(parseDeepLink(url));
    linking.getInitialUrl().then(url => url && openUrl(url));
    return linking.subscribeToUrls(openUrl);
  }, [linking]);

  useEffect(() => {
    const openProject = projectId =>
      setPendingLink({target: 'project', projectId});
    notifications
      .consumeLaunchProjectId()
      .then(projectId => projectId && openProject(projectId));
    return notifications.subscribeToPresses(openProject);
  }, [notifications]);
}
