import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { PipelineScreen } from '@/screens/pipeline/PipelineScreen';
import { RoutesScreen } from '@/screens/routes/RoutesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import type { TabParamList } from './types';

export interface Destination {
  name: keyof TabParamList;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

/** The destinations in the phone's tab bar. */
export const PRIMARY_DESTINATIONS: Destination[] = [
  { name: 'Map', component: MapScreen, icon: 'map-outline', activeIcon: 'map' },
  { name: 'Today', component: TodayScreen, icon: 'today-outline', activeIcon: 'today' },
  { name: 'Contacts', component: ContactsScreen, icon: 'people-outline', activeIcon: 'people' },
  { name: 'Pipeline', component: PipelineScreen, icon: 'albums-outline', activeIcon: 'albums' },
];

/** The destinations in the phone's More menu. */
export const SECONDARY_DESTINATIONS: Destination[] = [
  { name: 'Routes', component: RoutesScreen, icon: 'navigate-outline', activeIcon: 'navigate' },
  {
    name: 'Assistant',
    component: AssistantScreen,
    icon: 'sparkles-outline',
    activeIcon: 'sparkles',
  },
  { name: 'Settings', component: SettingsScreen, icon: 'settings-outline', activeIcon: 'settings' },
];

export const DESTINATIONS = [...PRIMARY_DESTINATIONS, ...SECONDARY_DESTINATIONS];
