import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useIsInLasso } from '@/context/MapStateContext';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { PinRecord } from '@/domain/map/pins';
import { calculateStageMix } from '@/domain/map/stageMix';
import type { Stage } from '@/domain/stages/stage';

const SIZE = 48;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const ANCHOR = { x: 0.5, y: 0.5 };
const RING_RADIUS = 19;
const RING_WIDTH = 5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 1.5;
/** An SVG circle starts at 3 o'clock, and the ring at 12. */
const QUARTER_TURN = 0.25;

interface Props {
  coordinates: Coordinates;
  records: PinRecord[];
  stages: Stage[];
  label: string;
  onPress: () => void;
}

/** The number of `records`, inside a ring that shows the mix of their stages. */
export function GroupMarker({ records, stages, ...marker }: Props): ReactNode {
  const { colors } = useTheme();
  const { Marker } = useAdapters().map;
  const isInLasso = useIsInLasso(records);
  const segments = calculateStageMix(records, stages);
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const count = records.length;

  return (
    <Marker
      key={JSON.stringify([count, segments, isInLasso])}
      {...marker}
      anchor={ANCHOR}
      zIndex={1}
    >
      <View style={styles.badge}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={SIZE} height={SIZE}>
            <Circle
              {...CENTER}
              r={SIZE / 2 - 0.5}
              fill={colors.surface}
              stroke={colors.inputBorder}
            />
            {isInLasso && <Circle {...CENTER} r={RING_RADIUS - 4} fill={colors.primary} />}
            {segments.map(({ color, start, length }) => (
              <Circle
                key={color}
                {...CENTER}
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
        <Text
          variant={count < 100 ? 'bodyStrong' : 'caption'}
          color={isInLasso ? 'onPrimary' : 'text'}
          allowFontScaling={false}
          style={count >= 1000 && styles.longCount}
        >
          {count}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  longCount: { fontSize: 10, letterSpacing: -0.3 },
});
