import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  INSPECTOR_SHEET_FRACTION,
  INSPECTOR_WIDTH,
  SHELL_GAP,
  TAB_BAR_HEIGHT,
} from '@/constants/layout';
import { useInspector } from '@/context/InspectorContext';
import type { MapViewProps } from '@/services/device/map';
import { useLayout } from './useLayout';

/** True while the inspector lies over the map instead of beside it. */
export function useIsMapCovered(): boolean {
  const { hasInspectorColumn } = useLayout();
  return useStore(useInspector().stack, (entries) => entries.length > 0 && !hasInspectorColumn);
}

/** The edges of the Map screen that the status bar, the tab bar and the inspector cover. */
export function useMapInsets(): MapViewProps['padding'] {
  const { isPhone } = useLayout();
  const safeArea = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isCovered = useIsMapCovered();

  if (!isPhone) {
    return {
      top: 0,
      right: isCovered ? INSPECTOR_WIDTH : 0,
      bottom: 0,
    };
  }
  const tabBarHeight = TAB_BAR_HEIGHT + Math.max(safeArea.bottom, SHELL_GAP);
  const sheetHeight = Math.round(windowHeight * INSPECTOR_SHEET_FRACTION);
  return { top: safeArea.top, right: 0, bottom: isCovered ? sheetHeight : tabBarHeight };
}
