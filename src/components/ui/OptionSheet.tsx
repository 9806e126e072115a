import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { normalizeText } from '@/domain/text';
import { NoResults } from './EmptyState';
import { type Option, OptionList } from './OptionList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export type { Option };

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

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
  // In a long list the selected option would otherwise be out of view.
  const orderedOptions = isSearchable
    ? partition(options, (option) => option.value === value).flat()
    : options;
  const matchingOptions = orderedOptions.filter((option) =>
    normalizeText(`${option.label} ${option.description ?? ''}`).includes(searchTerm),
  );

  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <View style={{ paddingHorizontal: 20, paddingBottom: 8 }}>
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </View>
      )}
      <OptionList
        role="radio"
        options={matchingOptions}
        selectedValues={[value]}
        emptyState={<NoResults onClear={() => setSearch('')} />}
        onPress={(pressedValue) => {
          onClose();
          onSelect(pressedValue);
        }}
      />
    </Sheet>
  );
}
