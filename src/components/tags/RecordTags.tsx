import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { RECORD_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useAssignTag, useTags } from '@/hooks/useTags';
import type { TagAssignment } from '@/services/database/repositories/tags';
import { TagPickerSheet } from './TagPickerSheet';

interface Props extends Pick<TagAssignment, 'entity'> {
  record: { id: string; tagIds: string[] };
}

/** A record's tags in its inspector. A tap opens the picker, whose changes are saved at once. */
export function RecordTags({ entity, record }: Props): ReactNode {
  const { t } = useI18n();
  const assignTag = useAssignTag();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tags = useTags().data?.filter((tag) => record.tagIds.includes(tag.id)) ?? [];
  return (
    <>
      <Touchable
        aria-label={[t('tags.title'), ...tags.map((tag) => tag.name)].join(', ')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.tags}
      >
        {tags.map((tag) => (
          <Pill key={tag.id} label={tag.name} color={tag.color} variant="badge" />
        ))}
        <Pill label={t('tags.addShort')} color={RECORD_COLORS.slate} variant="badge" />
      </Touchable>
      {isPickerOpen && (
        <TagPickerSheet
          selectedIds={record.tagIds}
          onToggle={(tagId, isAttached) =>
            assignTag.mutate({ entity, ids: [record.id], tagId, isAttached })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: -4,
    marginBottom: -11,
    paddingVertical: 11,
    borderRadius: RADIUS.badge,
  },
});
