import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'primaryContainer' },
  outlined: { content: 'text', background: 'surface', border: 'inputBorder' },
  text: { content: 'primary' },
  destructive: { content: 'onPrimary', background: 'error' },
  destructiveTonal: { content: 'error', background: 'errorContainer' },
  /** For the dark navigation color and the brand color. */
  inverse: { content: 'navigation', background: 'onNavigation' },
  onBrand: { content: 'brand', background: 'onBrand' },
  onBrandTonal: { content: 'onBrand', background: 'brandVariant' },
} satisfies Record<string, ButtonColors>;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  /** Shares the width of a `Row` with the other filling buttons. Large text can wrap the row. */
  fill?: boolean;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading,
  disabled,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { content, background, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        props.isCompact && styles.compact,
        props.fill && (hasLargeText ? styles.fillFromContent : styles.fill),
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={16} color={colors[content]} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} size={18} color={content} />}
      <Text
        variant={props.isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        align="center"
        shrink
        maxFontSizeMultiplier={props.maxFontScale ?? MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: TOUCH_TARGET, gap: 4, paddingHorizontal: 12 },
  fill: { flex: 1 },
  fillFromContent: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
