import { type ReactNode, useState } from 'react';
import { SortableStageList } from '@/components/stages/SortableStageList';
import { StageDeletionSheet } from '@/components/stages/StageDeletionSheet';
import { StageFormSheet } from '@/components/stages/StageFormSheet';
import { StageRow } from '@/components/stages/StageRow';
import { Banner } from '@/components/ui/Banner';
import { HeaderAddButton } from '@/components/ui/HeaderAddButton';
import { ListGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ReadableColumn, Screen, ScreenBody } from '@/components/ui/Screen';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { MAX_STAGE_COUNT, type Stage } from '@/domain/stages/stage';
import { useLayout } from '@/hooks/useLayout';
import { useIsWorkspaceOwner } from '@/hooks/useMembers';
import { usePipelineTotals } from '@/hooks/usePipeline';
import { useStages } from '@/hooks/useStages';

export function StagesScreen(): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const isOwner = useIsWorkspaceOwner();
  const stagesQuery = useStages();
  const stages = stagesQuery.data ?? [];
  const totals = usePipelineTotals({}).data;
  const [openForm, setOpenForm] = useState<{ stage?: Stage } | null>(null);
  const [stageToDelete, setStageToDelete] = useState<Stage | null>(null);
  const countDeals = (stage: Stage): number => totals?.byStageId[stage.id]?.dealCount ?? 0;

  function addStage(): void {
    if (stages.length < MAX_STAGE_COUNT) {
      setOpenForm({});
    } else {
      showErrorToast(t('stages.tooMany', { max: MAX_STAGE_COUNT }));
    }
  }

  return (
    <Screen
      kind="detail"
      title={t('stages.title')}
      headerActions={
        isOwner && (
          <HeaderAddButton label={t('stages.add')} hasLabel={!isPhone} onPress={addStage} />
        )
      }
    >
      <QueryView query={stagesQuery}>
        {() =>
          isOwner ? (
            <ReadableColumn>
              <SortableStageList
                stages={stages}
                countDeals={countDeals}
                onEdit={(stage) => setOpenForm({ stage })}
                onDelete={setStageToDelete}
              />
            </ReadableColumn>
          ) : (
            <ScreenBody>
              <Banner icon="lock-closed-outline" tone="neutral" message={t('stages.ownerOnly')} />
              <ListGroup>
                {stages.map((stage) => (
                  <StageRow key={stage.id} stage={stage} dealCount={countDeals(stage)} />
                ))}
              </ListGroup>
            </ScreenBody>
          )
        }
      </QueryView>
      {openForm && (
        <StageFormSheet {...openForm} stages={stages} onClose={() => setOpenForm(null)} />
      )}
      {stageToDelete && (
        <StageDeletionSheet
          stage={stageToDelete}
          stages={stages}
          dealCount={countDeals(stageToDelete)}
          onClose={() => setStageToDelete(null)}
        />
      )}
    </Screen>
  );
}
