import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';

interface Props extends Required<Action> {
  isActive?: boolean;
  color?: ColorName;
}

export function SidebarItem({
  label,
  icon,
  isActive = false,
  color = 'navigationInactive',
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.item}>
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={icon} size={22} color={isActive ? 'navigation' : color} />
      </View>
      <Text
        variant="caption"
        color={isActive ? 'onNavigation' : color}
        align="center"
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
  },
  indicator: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.onNavigation },
}));
