import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useTheme } from '@/context/ThemeContext';
import { DeviceImportScreen } from '@/screens/deviceContacts/DeviceImportScreen';
import { DuplicatesScreen } from '@/screens/duplicates/DuplicatesScreen';
import { ImportExportScreen } from '@/screens/fileImport/ImportExportScreen';
import { ImportPreviewScreen } from '@/screens/fileImport/ImportPreviewScreen';
import { ImportResultScreen } from '@/screens/fileImport/ImportResultScreen';
import { RouteEditorScreen } from '@/screens/routes/RouteEditorScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { StagesScreen } from '@/screens/stages/StagesScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { TagsScreen } from '@/screens/tags/TagsScreen';
import { WeekScreen } from '@/screens/week/WeekScreen';
import { ACCOUNT_SCREENS } from './AccountNavigator';
import { BackgroundTasks } from './BackgroundTasks';
import { Shell } from './Shell';
import { TabNavigator } from './TabNavigator';
import type { AppParamList } from './types';

const Stack = createNativeStackNavigator<AppParamList>();

export function WorkspaceNavigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back by default, which competes with panning a map.
        fullScreenGestureEnabled: false,
        // On Android a card detaches the screen below it, and react-native-maps leaks a map
        // renderer each time its view is attached again.
        presentation: Platform.OS === 'android' ? 'transparentModal' : 'card',
        contentStyle: { backgroundColor: colors.background },
      }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      layout={({ state: { routes, index }, children }) => (
        <Shell
          activeTab={(routes[0] && getFocusedRouteNameFromRoute(routes[0])) ?? 'Map'}
          topScreen={routes[index]?.name ?? 'Tabs'}
        >
          <BackgroundTasks />
          {children}
        </Shell>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
      <Stack.Screen name="Week" component={WeekScreen} />
      {ACCOUNT_SCREENS}
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="ImportResult" component={ImportResultScreen} />
      <Stack.Screen name="DeviceImport" component={DeviceImportScreen} />
      <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
      <Stack.Screen name="Stages" component={StagesScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Navigator>
  );
}
