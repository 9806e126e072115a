import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/theme';

interface Props {
  variant?: TextVariant;
  color?: ColorName;
  children: string;
}

/** One line of text for the fixed amount of room inside a chart. */
export function ChartLabel({ variant = 'caption', color, children }: Props): ReactNode {
  return (
    <Text
      variant={variant}
      color={color}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
    >
      {children}
    </Text>
  );
}
