import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

/** The tip of the pin, as fractions of its size. */
export const PIN_ANCHOR = { x: 0.5, y: 1 };

interface Props {
  color: string;
  /** Replaces the dot with a check mark. */
  isChecked?: boolean;
}

/** A pin in a 32 by 40 box, for use inside an `Svg`. */
export function PinGlyph({ color, isChecked }: Props): ReactNode {
  const { pinOutline } = useTheme().colors;
  return (
    <>
      <Path
        d="M16 4A12.5 12.5 0 0 0 3.5 16.5C3.5 26 16 38 16 38s12.5-12 12.5-21.5A12.5 12.5 0 0 0 16 4z"
        fill={color}
        stroke={pinOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {isChecked ? (
        <Path
          d="M10.5 17l4 4 7-8"
          fill="none"
          stroke={pinOutline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        <Circle cx={16} cy={16.5} r={4.5} fill={pinOutline} />
      )}
    </>
  );
}

/** A pin in a square that is large enough to tap. */
export function PinShape({ size = 44, ...glyph }: Props & { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-6 -4 44 44">
      <PinGlyph {...glyph} />
    </Svg>
  );
}
