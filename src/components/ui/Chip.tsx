import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import type { Action } from './Button';
import { createStyles } from './createStyles';
import { Icon, type IconName } from './Icon';
import { ColorDot } from './Pill';
import { Text } from './Text';

interface Props extends Action {
  trailingIcon?: IconName;
  dotColor?: string;
  color?: ColorName;
  /** Overrides the checkbox role of a selected chip that opens a sheet. */
  role?: 'button' | 'checkbox';
  /** Set it to true or false for a toggle; leave it out for a plain button. */
  isSelected?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  dotColor,
  isSelected,
  color = isSelected ? 'primary' : 'text',
  role = isSelected === undefined ? 'button' : 'checkbox',
  isFloating,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected, isFloating && styles.floating]}>
        {dotColor && <ColorDot color={dotColor} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondaryStrong" color={color} shrink>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({
  inset = 0,
  children,
}: {
  inset?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: inset }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  floating: { boxShadow: `0px 1px 3px ${colors.shadow}` },
}));
