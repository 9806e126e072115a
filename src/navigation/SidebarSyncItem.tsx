import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInspector } from '@/context/InspectorContext';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { SidebarItem } from './SidebarItem';

export function SidebarSyncItem({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useNavigation();
  const inspector = useInspector();
  const { label, icon, navigationColor } = useSyncIndicator('\n');

  async function openSyncScreen(): Promise<void> {
    if (await inspector.closeAllPanels()) {
      navigation.navigate('Sync', undefined, { pop: true });
    }
  }

  return (
    <View style={styles.item}>
      <SidebarItem
        label={label}
        icon={icon}
        color={navigationColor}
        isActive={isActive}
        onPress={openSyncScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: 4 } });
