import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useI18n } from '@/context/I18nContext';
import { useLayout } from '@/hooks/useLayout';
import { useTags } from '@/hooks/useTags';

interface Props {
  value: string[];
  onChange: (tagIds: string[]) => void;
}

export function TagFilterChips({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const { gutter } = useLayout();
  const tags = useTags().data ?? [];
  if (tags.length === 0) {
    return null;
  }
  return (
    <ChipRow inset={gutter}>
      <Chip label={t('common.all')} isSelected={value.length === 0} onPress={() => onChange([])} />
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          isSelected={value.includes(tag.id)}
          onPress={() => onChange(xor(value, [tag.id]))}
        />
      ))}
    </ChipRow>
  );
}
