import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStyles } from '@/components/ui/createStyles';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import type { RingSegment } from '@/domain/map/stageMix';

const RING_SIZE = 43;
const RING_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 1.5;
/** An SVG circle starts at 3 o'clock, and the ring at 12. */
const QUARTER_TURN = 0.25;

interface Props {
  count: number;
  segments: RingSegment[];
  isChecked: boolean;
}

/** The number of pins in a group, inside a ring that shows the mix of their stages. */
export const StageRing = memo(function StageRing({ count, segments, isChecked }: Props): ReactNode {
  const styles = useStyles();
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <View style={styles.badge}>
      <View>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          {segments.map(({ color, start, length }) => (
            <Circle
              key={color}
              cx={RING_SIZE / 2}
              cy={RING_SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[length * CIRCUMFERENCE - gap, (1 - length) * CIRCUMFERENCE + gap]}
              strokeDashoffset={(1 + QUARTER_TURN - start) * CIRCUMFERENCE}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.center, isChecked && styles.checked]}>
        <Text
          variant={count < 100 ? 'bodyStrong' : 'caption'}
          color={isChecked ? 'onPrimary' : 'text'}
          allowFontScaling={false}
          style={count >= 1000 && styles.longCount}
        >
          {count}
        </Text>
      </View>
    </View>
  );
}, isEqual);

const CENTERED_CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.round,
} as const;

const useStyles = createStyles(({ colors }) => ({
  badge: {
    ...CENTERED_CIRCLE,
    width: 49,
    height: 49,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  center: { ...CENTERED_CIRCLE, position: 'absolute', minWidth: 29, height: 29 },
  checked: { backgroundColor: colors.primary },
  longCount: { fontSize: 10, letterSpacing: -0.3 },
}));
