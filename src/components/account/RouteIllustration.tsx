import { range } from 'es-toolkit';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { PinGlyph } from '@/components/map/PinShape';
import { RECORD_COLORS } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const STREETS = range(-200, 601, 50)
  .map((offset) => `M${offset} -200V600M-200 ${offset}H600`)
  .join('');
const ROUTE = 'M50 200H100V100H200V150H300V100H350';
const PINS = [
  { x: 100, y: 100, color: RECORD_COLORS.blue },
  { x: 250, y: 150, color: RECORD_COLORS.amber },
  { x: 350, y: 100, color: RECORD_COLORS.violet },
];

export function RouteIllustration(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 20 400 200"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <RadialGradient id={gradientId} cx={200} cy={120} r={190} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.onBrand} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.onBrand} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={STREETS} stroke={`url(#${gradientId})`} strokeWidth={3} />
      <Path
        d={ROUTE}
        fill="none"
        stroke={colors.navigationAccent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={50}
        cy={200}
        r={8}
        fill={colors.navigation}
        stroke={colors.onBrand}
        strokeWidth={3}
      />
      {PINS.map(({ x, y, color }) => (
        <G key={color} transform={`translate(${x - 16} ${y - 42})`}>
          <PinGlyph color={color} />
        </G>
      ))}
    </Svg>
  );
}
