import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
  HEADING_MAX_FONT_SCALES,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
  /** Wraps or truncates inside a `Row` instead of overflowing it. */
  shrink?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  shrink,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        // With a fixed line height, a rounding error makes iOS shrink the text to 4 points.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        fill && { flex: 1 },
        shrink && { flexShrink: 1 },
        style,
      ]}
    />
  );
}
