import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Logo } from '@/components/ui/Logo';
import { SIDEBAR_WIDTH } from '@/constants/layout';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { type Destination, DESTINATIONS } from './destinations';
import { SidebarItem } from './SidebarItem';
import { SidebarSyncItem } from './SidebarSyncItem';

export function Sidebar({ activeItem }: { activeItem: string }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const navigation = useNavigation();
  const inspector = useInspector();
  const [bottomDestinations, topDestinations] = partition(
    DESTINATIONS,
    ({ name }) => name === 'Settings',
  );

  async function openDestination({ name }: Destination): Promise<void> {
    if (await inspector.closeAllPanels()) {
      navigation.navigate('Tabs', { screen: name }, { pop: true });
    }
  }

  function renderDestination(destination: Destination): ReactNode {
    const isActive = destination.name === activeItem;
    return (
      <SidebarItem
        key={destination.name}
        label={t(`navigation.${destination.name}`)}
        icon={isActive ? destination.activeIcon : destination.icon}
        isActive={isActive}
        onPress={() => openDestination(destination)}
      />
    );
  }

  return (
    <View style={styles.sidebar}>
      <ScrollView
        role="tablist"
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.logo}>
          <Logo />
        </View>
        {topDestinations.map(renderDestination)}
        <View style={styles.spacer} />
        <SidebarSyncItem isActive={activeItem === 'Sync'} />
        {bottomDestinations.map(renderDestination)}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    overflow: 'hidden',
    borderRadius: 28,
    backgroundColor: colors.navigation,
  },
  content: { flexGrow: 1, paddingTop: 20, paddingBottom: 12 },
  logo: { alignItems: 'center', paddingBottom: 18 },
  spacer: { flexGrow: 1 },
}));
