import type { Theme } from '@/constants/theme';

export interface Tint {
  text: string;
  border: string;
  background: string;
}

/** Blends two `#RRGGBB` colors; `weight` is the share of `first`. */
function mixColors(first: string, second: string, weight: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(first) * weight + readChannel(second) * (1 - weight));
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Derives readable label colors from a stage's or tag's color. */
export function getTint(color: string, { isDark, colors }: Theme): Tint {
  return {
    text: mixColors(color, colors.text, isDark ? 0.45 : 0.92),
    border: mixColors(color, colors.surface, isDark ? 0.7 : 0.45),
    background: mixColors(color, colors.surface, isDark ? 0.22 : 0.1),
  };
}
