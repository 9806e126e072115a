import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SectionHeader } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { canRetryRejection, type Rejection } from '@/domain/sync/rejection';
import { useRejectionDiscard, useRetryRejections } from '@/hooks/useSync';
import { RejectionCard } from './RejectionCard';

interface Props {
  rejections: Rejection[];
  /** Scrolls with the list, above it. */
  header: ReactNode;
}

export function RejectionList({ rejections, header }: Props): ReactNode {
  const { t } = useI18n();
  const retry = useRetryRejections();
  const discardRejections = useRejectionDiscard();
  const retryableRejections = rejections.filter(canRetryRejection);
  const retryAllAction = {
    label: t('sync.rejections.retryAll'),
    onPress: () => retry.mutate(retryableRejections),
  };

  return (
    <RecyclingList
      data={rejections}
      keyExtractor={(rejection) => rejection.id}
      renderItem={({ item }) => <RejectionCard rejection={item} />}
      ListHeaderComponent={
        <Column gap={16}>
          {header}
          {rejections.length > 0 && (
            <SectionHeader
              title={t('sync.rejections.title')}
              action={retryableRejections.length > 1 ? retryAllAction : undefined}
            />
          )}
        </Column>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {rejections.length > 1 && (
            <Button
              label={t('sync.rejections.discardAll')}
              variant="destructiveTonal"
              onPress={() => discardRejections(rejections)}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: 16 } });
