import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import { ColorDot } from './Pill';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  color?: string;
}

interface Props<Value> {
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  selectedValues: (Value | null)[];
  emptyState?: ReactNode;
  onPress: (value: Value) => void;
}

export function OptionList<Value extends string | number>({
  role,
  options,
  selectedValues,
  emptyState,
  onPress,
}: Props<Value>): ReactNode {
  if (options.length === 0) {
    return emptyState;
  }
  return (
    <FlatList
      data={options}
      initialNumToRender={14}
      keyExtractor={(option) => String(option.value)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item: option }) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <ListRow
            role={role}
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            leading={option.color && <ColorDot color={option.color} size={10} />}
            trailing={(isSelected || role === 'checkbox') && <CheckMark isChecked={isSelected} />}
            onPress={() => onPress(option.value)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 4, paddingBottom: 12 } });
