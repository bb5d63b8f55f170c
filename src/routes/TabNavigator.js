import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {STACK_SCREENS, TABS} from './features';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false};

function TabStack({tab}) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={tab.name} component={tab.component} />
      {STACK_SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

/** A tab's route is its root screen's name plus "Tab", such as "HomeTab". */
export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(tab => (
        <Tab.Screen key={tab.name} name={`${tab.name}Tab`}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
