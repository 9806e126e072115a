import { clamp } from 'es-toolkit';
import type { LayoutRectangle, ViewStyle } from 'react-native';

const MENU_WIDTH = 260;
const ANCHOR_GAP = 8;
const EDGE_MARGIN = 12;
const SYSTEM_BAR_MARGIN = 56;

/** Aligns a menu with its anchor, extending toward the center of the window. */
export function calculateMenuPosition(
  anchor: LayoutRectangle,
  windowSize: { width: number; height: number },
): ViewStyle {
  const isOnLeftHalf = anchor.x + anchor.width / 2 < windowSize.width / 2;
  const alignedLeft = isOnLeftHalf ? anchor.x : anchor.x + anchor.width - MENU_WIDTH;
  const left = clamp(alignedLeft, EDGE_MARGIN, windowSize.width - MENU_WIDTH - EDGE_MARGIN);

  const opensDownward = anchor.y < windowSize.height / 2;
  const offset =
    ANCHOR_GAP + (opensDownward ? anchor.y + anchor.height : windowSize.height - anchor.y);
  const maxHeight = windowSize.height - offset - SYSTEM_BAR_MARGIN;
  return {
    left,
    width: MENU_WIDTH,
    maxHeight,
    ...(opensDownward ? { top: offset } : { bottom: offset }),
  };
}
