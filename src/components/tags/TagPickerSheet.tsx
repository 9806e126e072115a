import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionList } from '@/components/ui/OptionList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { MAX_TAG_NAME_LENGTH, MAX_TAGS_PER_RECORD } from '@/domain/tags/tag';
import { findTagByName } from '@/domain/tags/tagRules';
import { normalizeText } from '@/domain/text';
import { useFindOrCreateTag, useTags } from '@/hooks/useTags';

interface Props {
  selectedIds: string[];
  onToggle: (tagId: string, isSelected: boolean) => void;
  onClose: () => void;
}

export function TagPickerSheet({ selectedIds, onToggle, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const tags = useTags().data ?? [];
  const findOrCreateTag = useFindOrCreateTag();
  const [search, setSearch] = useState('');
  const name = search.trim();
  const isTooLong = name.length > MAX_TAG_NAME_LENGTH;
  const options = tags
    .filter((tag) => normalizeText(tag.name).includes(normalizeText(name)))
    .map((tag) => ({ value: tag.id, label: tag.name, color: tag.color }));

  function toggleTag(tagId: string): void {
    const isAdding = !selectedIds.includes(tagId);
    if (isAdding && selectedIds.length >= MAX_TAGS_PER_RECORD) {
      showErrorToast(t('tags.tooMany', { max: MAX_TAGS_PER_RECORD }));
    } else {
      onToggle(tagId, isAdding);
    }
  }

  // A `mutate` callback would not run if the sheet closed first. The mutation reports a failure.
  async function createTag(): Promise<void> {
    const tag = await findOrCreateTag.mutateAsync(name).catch(() => null);
    if (tag) {
      setSearch('');
      toggleTag(tag.id);
    }
  }

  return (
    <Sheet
      title={t('tags.title')}
      isTall
      footer={<Button label={t('common.done')} fill onPress={onClose} />}
      onClose={onClose}
    >
      <Column gap={8} style={{ paddingHorizontal: 20, paddingBottom: 8 }}>
        <SearchField label={t('tags.findOrCreate')} value={search} onChange={setSearch} />
        {isTooLong && (
          <Text variant="secondary" color="error">
            {t('common.validation.tooLong', { max: MAX_TAG_NAME_LENGTH })}
          </Text>
        )}
        {name !== '' && !isTooLong && !findTagByName(tags, name) && (
          <Button
            label={t('tags.createNamed', { name })}
            icon="add"
            variant="tonal"
            isLoading={findOrCreateTag.isPending}
            onPress={createTag}
          />
        )}
      </Column>
      <Column fill>
        <OptionList
          role="checkbox"
          options={options}
          selectedValues={selectedIds}
          emptyState={
            name === '' && (
              <EmptyState
                icon="pricetags-outline"
                title={t('tags.emptyTitle')}
                message={t('tags.pickerHint')}
              />
            )
          }
          onPress={toggleTag}
        />
      </Column>
    </Sheet>
  );
}
