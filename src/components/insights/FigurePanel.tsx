import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Panel, PANEL_PADDING } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { DateRange } from '@/domain/insights/periods';
import { joinNonEmpty } from '@/domain/text';
import { useMemberName } from '@/hooks/useMembers';
import type { PagedQueryResult } from '@/hooks/useStoreQuery';
import { useFigures } from './useFigures';

interface Props<Item> {
  title: string;
  /** Undefined for open deals, which no period limits. */
  range: DateRange | undefined;
  memberId: string | null;
  /** Undefined while it loads. */
  totalText: string | undefined;
  listQuery: PagedQueryResult<Item>;
  renderItem: (item: Item) => ReactElement;
}

/** The records of one figure, below its filters and its total. */
export function FigurePanel<Item extends { id: string }>({
  title,
  range,
  memberId,
  totalText,
  listQuery,
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useI18n();
  const { formatDateRange } = useFigures();
  const memberName = useMemberName(memberId ?? '');
  const scopeText = range ? formatDateRange(range) : t('insights.open.title');
  return (
    <Panel title={title} subtitle={joinNonEmpty([scopeText, memberName])}>
      <Text variant="secondaryStrong" color="primary" style={[styles.inset, styles.total]}>
        {totalText}
      </Text>
      <PagedList
        query={listQuery}
        contentStyle={styles.inset}
        emptyState={
          <EmptyState icon="bar-chart-outline" tone="neutral" title={t('insights.noRecords')} />
        }
        renderItem={renderItem}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: PANEL_PADDING },
  total: { paddingBottom: 12 },
});
