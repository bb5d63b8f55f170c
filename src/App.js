import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {FeedbackProvider} from '~components/Feedback/FeedbackProvider';
import {PaletteProvider} from '~context/PaletteContext';
import {ServicesContext} from '~context/ServicesContext';
import {createAppStore} from '~redux/store/createAppStore';
import {RootNavigator} from '~routes/RootNavigator';
import {ThemedNavigationContainer} from '~routes/ThemedNavigationContainer';
import {LaunchGate} from '~screens/launch/LaunchGate';
import {i18n} from '~translations/i18n';

const storesByServices = new WeakMap();

/** Android remounts App when it recreates the activity, and two stores must never write to one database. */
function getStore(services) {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, createAppStore(services));
  }
  return storesByServices.get(services);
}

/** The whole app. It reaches the device only through `services`. */
export function App({services}) {
  const store = getStore(services);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <PaletteProvider>
            <GestureHandlerRootView>
              <services.SafeAreaProvider>
                <StatusBar barStyle="light-content" />
                <ThemedNavigationContainer>
                  <FeedbackProvider>
                    <LaunchGate>
                      <RootNavigator />
                    </LaunchGate>
                  </FeedbackProvider>
                </ThemedNavigationContainer>
              </services.SafeAreaProvider>
            </GestureHandlerRootView>
          </PaletteProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
