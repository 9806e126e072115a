import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DuplicatePairCard } from '@/components/duplicates/DuplicatePairCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { ReadableColumn, Screen } from '@/components/ui/Screen';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useDismissDuplicatePair, useDuplicatePairs } from '@/hooks/useDuplicates';

export function DuplicatesScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const inspector = useInspector();
  const pairsQuery = useDuplicatePairs();
  const dismissPair = useDismissDuplicatePair();
  const pairCount = pairsQuery.data?.length;
  return (
    <Screen
      kind="detail"
      title={t('duplicates.title')}
      subtitle={pairCount ? t('duplicates.count', { count: pairCount }) : undefined}
    >
      <ReadableColumn>
        <QueryView query={pairsQuery}>
          {(pairs) =>
            pairs.length === 0 ? (
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title={t('duplicates.emptyTitle')}
                message={t('duplicates.emptyMessage')}
                action={{ label: t('common.done'), onPress: navigation.goBack }}
              />
            ) : (
              <RecyclingList
                data={pairs}
                keyExtractor={(pair) => pair.id}
                renderItem={({ item: pair }) => (
                  <DuplicatePairCard
                    pair={pair}
                    onDismiss={() => dismissPair(pair.id)}
                    onReview={() =>
                      inspector.openPanel('MergeContacts', {
                        originalId: pair.original.id,
                        duplicateId: pair.duplicate.id,
                      })
                    }
                  />
                )}
              />
            )
          }
        </QueryView>
      </ReadableColumn>
    </Screen>
  );
}
