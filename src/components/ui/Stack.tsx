import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: Props): ReactNode {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && styles.fill, wrap && styles.wrap, style]} />;
}

export function Row({ gap = 8, align = 'center', style, ...props }: Props): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
