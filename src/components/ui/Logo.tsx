import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

/** The app icon, `assets/icon.svg`, with rounded corners. */
export function Logo({ size = 48 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={14} fill={colors.brand} />
      <Path
        d="M21 37.5h10.5a3.2 3.2 0 0 0 0-6.4"
        fill="none"
        stroke={colors.navigationAccent}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path
        d="M22 9a9 9 0 0 0-9 9c0 6.6 9 15.5 9 15.5s9-8.9 9-15.5a9 9 0 0 0-9-9z"
        fill={colors.onBrand}
      />
      <Circle cx={22} cy={18} r={3.4} fill={colors.brand} />
    </Svg>
  );
}
