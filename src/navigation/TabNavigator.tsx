import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { DESTINATIONS } from './destinations';
import { PhoneTabBar } from './PhoneTabBar';
import type { TabParamList } from './types';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useLayout } from '@/hooks/useLayout';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { isPhone } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => isPhone && <PhoneTabBar {...props} />}
    >
      {DESTINATIONS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
