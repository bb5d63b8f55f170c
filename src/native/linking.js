import {Linking} from 'react-native';

function subscribeToUrls(listener) {
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(url),
  );
  return () => subscription.remove();
}

export const linking = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls,
};
