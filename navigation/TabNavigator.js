// The four tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@components/common';

import BottomTabBar from './BottomTabBar';
import { TAB_ROUTES } from './routeTable';

const Tab = createBottomTabNavigator();

// In a browser, an inactive tab would otherwise stay reachable with the Tab key.
function TabScene({ children }) {
  return (
    <View style={useIsFocused() ? styles.activeScene : styles.inactiveScene}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

export default function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(tabBarProps) => <BottomTabBar {...tabBarProps} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      {TAB_ROUTES.map(({ name, component, title }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  activeScene: { flex: 1 },
  inactiveScene: { display: 'none' },
});
