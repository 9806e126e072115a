import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';
import { TagFormSheet } from '@/components/tags/TagFormSheet';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderAddButton } from '@/components/ui/HeaderAddButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ColorDot } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { ReadableColumn, Screen } from '@/components/ui/Screen';
import { useI18n } from '@/context/I18nContext';
import type { Tag } from '@/domain/tags/tag';
import { useLayout } from '@/hooks/useLayout';
import { useContactCountsByTag, useTags } from '@/hooks/useTags';

export function TagsScreen(): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const tagsQuery = useTags();
  const contactCounts = useContactCountsByTag().data;
  const [openForm, setOpenForm] = useState<{ tag?: Tag } | null>(null);
  const addTag: Action = { label: t('tags.add'), icon: 'add', onPress: () => setOpenForm({}) };

  return (
    <Screen
      kind="detail"
      title={t('tags.title')}
      headerActions={
        Boolean(tagsQuery.data?.length) && <HeaderAddButton {...addTag} hasLabel={!isPhone} />
      }
    >
      <ReadableColumn>
        <QueryView query={tagsQuery}>
          {(tags) => (
            <FlatList
              data={tags}
              contentContainerStyle={{ flexGrow: 1, gap: 8, paddingBottom: 24 }}
              ListEmptyComponent={
                <EmptyState
                  icon="pricetags-outline"
                  title={t('tags.emptyTitle')}
                  message={t('tags.emptyMessage')}
                  action={addTag}
                />
              }
              renderItem={({ item: tag }) => (
                <ListGroup>
                  <ListRow
                    title={tag.name}
                    value={
                      contactCounts && t('tags.contactCount', { count: contactCounts[tag.id] ?? 0 })
                    }
                    leading={<ColorDot color={tag.color} size={14} />}
                    hasChevron
                    onPress={() => setOpenForm({ tag })}
                  />
                </ListGroup>
              )}
            />
          )}
        </QueryView>
      </ReadableColumn>
      {openForm && <TagFormSheet {...openForm} onClose={() => setOpenForm(null)} />}
    </Screen>
  );
}
