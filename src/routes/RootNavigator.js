import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAppLifecycle} from '~hooks/useAppLifecycle';
import {FULL_SCREENS} from './features';
import {TabNavigator} from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator();

// Forms are pushed, not presented as native modals, which would cover the app's sheets and dialogs.
const SCREEN_OPTIONS = {headerShown: false};

export function RootNavigator() {
  useAppLifecycle();
  useDeepLinks();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {FULL_SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
