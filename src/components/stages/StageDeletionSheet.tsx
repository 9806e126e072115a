import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { MIN_STAGE_COUNT, resolveStage, type Stage } from '@/domain/stages/stage';
import { useDeleteStage } from '@/hooks/useStages';
import type { StageDeletionResult } from '@/services/database/repositories/stageEdits';
import { StageField } from './StageField';

interface Props {
  stage: Stage;
  stages: Stage[];
  dealCount: number;
  onClose: () => void;
}

/** Confirms the deletion of an empty stage. For one with deals, it offers to move them first. */
export function StageDeletionSheet({ stage, stages, dealCount, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const deleteStage = useDeleteStage();
  const otherStages = stages.filter(({ id }) => id !== stage.id);
  const [selectedId, setSelectedId] = useState(
    otherStages.findLast(({ order }) => order < stage.order)?.id,
  );
  const refusedTitle = t('stages.deletion.refusedTitle', { name: stage.name });

  if (otherStages.length < MIN_STAGE_COUNT) {
    return (
      <Sheet title={refusedTitle} onClose={onClose}>
        <SheetBody>
          <RefusalBanner message={t('stages.tooFew', { min: MIN_STAGE_COUNT })} />
        </SheetBody>
      </Sheet>
    );
  }

  const targetStageId = resolveStage(otherStages, selectedId).id;
  const holdsDeals = dealCount > 0;

  // After a refusal the sheet stays open, and its refetched props explain the reason.
  function closeIfDeleted(result: StageDeletionResult): void {
    if (result === 'deleted') {
      onClose();
      showToast(t('stages.deletion.done'));
    }
  }

  function submitDeletion(): void {
    const deletion = { id: stage.id, targetStageId: holdsDeals ? targetStageId : undefined };
    deleteStage.mutate(deletion, { onSuccess: closeIfDeleted });
  }

  return (
    <Sheet
      title={holdsDeals ? refusedTitle : t('stages.deletion.title', { name: stage.name })}
      footer={
        <>
          <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
          <Button
            label={t(holdsDeals ? 'stages.deletion.moveAndDelete' : 'common.delete')}
            variant="destructive"
            isLoading={deleteStage.isPending}
            fill
            onPress={submitDeletion}
          />
        </>
      }
      onClose={onClose}
    >
      <SheetBody>
        {holdsDeals ? (
          <>
            <RefusalBanner message={t('stages.deletion.refusedMessage', { count: dealCount })} />
            <StageField
              label={t('stages.deletion.targetStage')}
              stages={otherStages}
              value={targetStageId}
              onChange={({ id }) => setSelectedId(id)}
            />
          </>
        ) : (
          <Text color="textMuted">{t('stages.deletion.message')}</Text>
        )}
      </SheetBody>
    </Sheet>
  );
}

function RefusalBanner({ message }: { message: string }): ReactNode {
  return <Banner icon="alert-circle-outline" tone="warning" message={message} />;
}
