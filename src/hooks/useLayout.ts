import { useWindowDimensions } from 'react-native';
import {
  INSPECTOR_COLUMN_MIN_WIDTH,
  LARGE_TEXT_MIN_FONT_SCALE,
  TABLET_MIN_WIDTH,
} from '@/constants/layout';

export interface Layout {
  isPhone: boolean;
  hasInspectorColumn: boolean;
  /** True when the device's text size is too large for texts and controls to share a line. */
  hasLargeText: boolean;
  /** The horizontal padding of a screen's content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isPhone = width < TABLET_MIN_WIDTH;
  return {
    isPhone,
    hasInspectorColumn: width >= INSPECTOR_COLUMN_MIN_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
    gutter: isPhone ? 16 : 8,
  };
}
