import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const MIN_BAR_HEIGHT = 3;
const AXIS_HEIGHT = 1;

interface Props {
  /** Drawn on top of each other, so the tallest comes first. */
  layers: { height: number; color: string }[];
}

/** One bar of a column chart, with its segment of the axis. */
export function ColumnBar({ layers }: Props): ReactNode {
  const { colors } = useTheme();
  const bars = layers
    .filter((layer) => layer.height > 0)
    .map((layer) => ({ ...layer, height: Math.max(MIN_BAR_HEIGHT, Math.round(layer.height)) }));
  const axisY = bars[0]?.height ?? 0;
  return (
    <Svg width="100%" height={axisY + AXIS_HEIGHT}>
      {bars.map(({ height, color }) => (
        // The extra height moves the lower corners out of the viewport, so only the top is round.
        <Rect
          key={color}
          x="16%"
          y={axisY - height}
          width="68%"
          height={height + RADIUS.badge * 2}
          rx={RADIUS.badge}
          fill={color}
        />
      ))}
      <Rect y={axisY} width="100%" height={AXIS_HEIGHT} fill={colors.inputBorder} />
    </Svg>
  );
}
