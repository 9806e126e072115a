import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHELL_GAP, TAB_BAR_HEIGHT } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { PRIMARY_DESTINATIONS, SECONDARY_DESTINATIONS } from './destinations';

export function PhoneTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const syncIndicator = useSyncIndicator();
  const activeTab = state.routeNames[state.index];

  if (isKeyboardVisible || SECONDARY_DESTINATIONS.some(({ name }) => name === activeTab)) {
    return null;
  }
  return (
    <Row
      gap={10}
      style={[
        styles.bar,
        activeTab === 'Map' && styles.overMap,
        { paddingBottom: Math.max(insets.bottom, SHELL_GAP) },
      ]}
    >
      <Row role="tablist" gap={0} align="stretch" fill style={styles.pill}>
        {PRIMARY_DESTINATIONS.map(({ name, icon, activeIcon }) => {
          const isActive = name === activeTab;
          const color = isActive ? 'onNavigation' : 'navigationInactive';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
                {t(`navigation.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Menu
        items={[
          ...SECONDARY_DESTINATIONS.map(({ name, icon }) => ({
            label: t(`navigation.${name}`),
            icon,
            onPress: () => navigation.navigate(name),
          })),
          {
            label: t('sync.statusLabel', { status: syncIndicator.label }),
            icon: syncIndicator.icon,
            onPress: () => navigation.navigate('Sync'),
          },
        ]}
        renderAnchor={(openMenu) => (
          <>
            <IconButton
              icon="menu-outline"
              label={t('navigation.more')}
              color="onNavigation"
              background="navigation"
              size={TAB_BAR_HEIGHT}
              isFloating
              onPress={openMenu}
            />
            <SyncBadge />
          </>
        )}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  bar: { paddingHorizontal: 14, paddingTop: 4 },
  overMap: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  pill: {
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.navigation,
    boxShadow: shadow,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.panel,
  },
}));
