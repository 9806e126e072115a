import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';
import { createStore, useStore } from 'zustand';
import { useTheme } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/services/device/haptics';
import type { ViewPoint } from '@/services/device/map';

/** Covers the map, so that a drag draws a line instead of panning. */
export function LassoCanvas({ onDrawEnd }: { onDrawEnd: (path: ViewPoint[]) => void }): ReactNode {
  const { colors } = useTheme();
  // A store, because the gesture may end before its last points have rendered.
  const [pathStore] = useState(() => createStore<ViewPoint[]>(() => []));
  const path = useStore(pathStore);
  const appendPoint = ({ x, y }: ViewPoint): void =>
    pathStore.setState((points) => [...points, { x, y }], true);

  const drawing = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(appendPoint)
    .onStart(playSelectionHaptic)
    .onUpdate(appendPoint)
    .onEnd((_event, isCompleted) => isCompleted && onDrawEnd(pathStore.getState()))
    .onFinalize(() => pathStore.setState([], true));

  return (
    <GestureDetector gesture={drawing}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" style={styles.drawing}>
          {path.length > 1 && (
            <Polyline
              points={path.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill={colors.primary}
              fillOpacity={0.12}
              stroke={colors.primary}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
