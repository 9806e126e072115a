import type { ReactNode } from 'react';
import type { Action } from '@/components/ui/Button';
import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { countActiveCriteria } from '@/domain/filters/recordFilter';
import { useChooseImportFile } from '@/hooks/useImportFile';
import { usePipelineTotals } from '@/hooks/usePipeline';
import { NO_CRITERIA, type PipelineViewProps } from './pipelineView';

const ICONS = { open: 'albums-outline', won: 'trophy-outline', lost: 'archive-outline' } as const;

export function NoDealsState({ view, onChange }: PipelineViewProps): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const chooseImportFile = useChooseImportFile();
  const hasAnyDeal = Boolean(usePipelineTotals({}).data?.dealCount);
  const { status, search, filter } = view;
  if (search.trim() !== '' || countActiveCriteria(filter) > 0) {
    return <NoResults onClear={() => onChange(NO_CRITERIA)} />;
  }
  const isOpen = status === 'open';
  const addDeal: Action = {
    label: t('deals.add'),
    icon: 'add',
    onPress: () => inspector.openPanel('DealForm', {}),
  };
  const importDeals: Action = { label: t('pipeline.importDeals'), onPress: chooseImportFile };
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(isOpen && hasAnyDeal ? 'pipeline.noOpenDeals' : `pipeline.empty.${status}.title`)}
      message={t(`pipeline.empty.${status}.message`)}
      action={isOpen ? addDeal : undefined}
      secondaryAction={isOpen ? importDeals : undefined}
    />
  );
}
