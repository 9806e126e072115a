import { type ReactNode, useState } from 'react';
import { PickerField } from '@/components/ui/PickerField';
import { useI18n } from '@/context/I18nContext';
import { setTagId } from '@/domain/tags/tagRules';
import { useTags } from '@/hooks/useTags';
import { TagPickerSheet } from './TagPickerSheet';

interface Props {
  value: string[];
  onChange: (tagIds: string[]) => void;
}

export function TagField({ value, onChange }: Props): ReactNode {
  const { t, formatList } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const tags = useTags().data?.filter((tag) => value.includes(tag.id));
  return (
    <>
      <PickerField
        label={t('tags.title')}
        icon="pricetags-outline"
        valueText={tags && formatList(tags.map((tag) => tag.name))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TagPickerSheet
          selectedIds={value}
          onToggle={(tagId, isSelected) => onChange(setTagId(value, tagId, isSelected))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
