import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** For a container above the map: a touch between its children reaches the map. */
  passThrough: { pointerEvents: 'box-none' },
});
