import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CheckMark } from './CheckMark';
import { NoResults } from './EmptyState';
import { ListRow } from './ListRow';
import { ColorDot } from './Pill';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { useI18n } from '@/context/I18nContext';
import { normalizeText } from '@/domain/text';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  color?: string;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Selects one of `options`. A long list gets a search field. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const searchTerm = normalizeText(search.trim());
  const matchingOptions = options.filter((option) =>
    normalizeText(`${option.label} ${option.description ?? ''}`).includes(searchTerm),
  );

  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoResults onClear={() => setSearch('')} />}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.color && <ColorDot color={option.color} size={10} />}
            trailing={option.value === value && <CheckMark isChecked />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20, paddingBottom: 8 },
  list: { paddingHorizontal: 4, paddingBottom: 12 },
});
