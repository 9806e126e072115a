import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Null for no background. */
  background?: ColorName | null;
  size?: number;
  isFloating?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  background = 'background',
  size = TOUCH_TARGET,
  ...props
}: Props): ReactNode {
  const { colors, shadow } = useTheme();
  const shape = { width: size, height: size, borderRadius: RADIUS.round };
  return (
    <View
      style={[shape, props.isFloating && { boxShadow: shadow }, props.disabled && { opacity: 0.4 }]}
    >
      <Touchable
        aria-label={props.label}
        disabled={props.disabled}
        onPress={() => props.onPress()}
        style={[
          shape,
          { alignItems: 'center', justifyContent: 'center' },
          background && { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={props.icon} size={size / 2} color={props.color} />
      </Touchable>
    </View>
  );
}
