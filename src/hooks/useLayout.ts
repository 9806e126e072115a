import { useWindowDimensions } from 'react-native';
import { INSPECTOR_COLUMN_MIN_WIDTH, TABLET_MIN_WIDTH } from '@/constants/layout';

export interface Layout {
  isPhone: boolean;
  hasInspectorColumn: boolean;
  /** The horizontal padding of a screen's content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isPhone = width < TABLET_MIN_WIDTH;
  return {
    isPhone,
    hasInspectorColumn: width >= INSPECTOR_COLUMN_MIN_WIDTH,
    gutter: isPhone ? 16 : 8,
  };
}
