import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FirstPullGate } from '@/components/sync/FirstPullGate';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useLayout } from '@/hooks/useLayout';
import { DESTINATIONS } from './destinations';
import { PhoneTabBar } from './PhoneTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { isPhone } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      // On Android, react-native-maps leaks a map renderer each time its view is attached again.
      detachInactiveScreens={Platform.OS !== 'android'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ErrorBoundary>
          {route.name === 'Settings' ? children : <FirstPullGate>{children}</FirstPullGate>}
        </ErrorBoundary>
      )}
      tabBar={(props) => isPhone && <PhoneTabBar {...props} />}
    >
      {DESTINATIONS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
