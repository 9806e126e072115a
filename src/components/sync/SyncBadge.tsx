import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';

/** Marks the phone's More button while sync is offline or needs attention. */
export function SyncBadge(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, icon, navigationColor } = useSyncIndicator();
  if (status !== 'offline' && status !== 'attention') {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors[navigationColor] }]}>
      <Icon name={icon} size={14} color="navigation" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.navigation,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
}));
