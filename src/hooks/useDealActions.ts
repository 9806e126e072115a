import { pick } from 'es-toolkit';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import type { Deal } from '@/domain/deals/deal';
import type { DealOutcome } from '@/domain/deals/transitions';
import type { Stage } from '@/domain/stages/stage';
import {
  closeDeal,
  deleteDeals,
  moveDealToStage,
  reopenDeal,
  restoreDeals,
} from '@/services/database/repositories/deals';
import { useUpdateDeal } from './useDeals';
import { useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

const STATUS_FIELDS = [
  'status',
  'probability',
  'probabilityEdited',
  'closedAt',
  'lostReason',
] as const;

/** Each action is confirmed by a toast with Undo. */
export interface DealActions {
  moveDeal: (deal: Pick<Deal, 'id' | 'stageId' | 'probability'>, stage: Stage) => void;
  closeDeal: (deal: Deal, outcome: DealOutcome) => void;
  reopenDeal: (deal: Deal) => void;
  rescheduleDeal: (deal: Deal, date: LocalDate) => void;
  deleteDeal: (deal: Deal, onDeleted: () => void) => Promise<void>;
}

export function useDealActions(): DealActions {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const requestConfirmation = useConfirmation();
  const updateMutation = useUpdateDeal();
  const moveMutation = useStoreMutation(moveDealToStage);
  const closeMutation = useStoreMutation(closeDeal);
  const reopenMutation = useStoreMutation(reopenDeal);
  const deleteMutation = useStoreMutation(deleteDeals);
  const restoreMutation = useStoreMutation(restoreDeals);

  function restoreStatus(deal: Deal): void {
    updateMutation.mutate({ id: deal.id, changes: pick(deal, STATUS_FIELDS) });
  }

  return {
    moveDeal({ id, stageId, probability }, stage) {
      if (stage.id === stageId) {
        return;
      }
      const undoMove = (): void => updateMutation.mutate({ id, changes: { stageId, probability } });
      moveMutation.mutate(
        { id, stageId: stage.id },
        { onSuccess: () => showUndoToast(t('deals.moved', { stage: stage.name }), undoMove) },
      );
    },
    closeDeal(deal, outcome) {
      const message = t(`deals.marked.${outcome.status}`);
      closeMutation.mutate(
        { id: deal.id, outcome },
        { onSuccess: () => showUndoToast(message, () => restoreStatus(deal)) },
      );
    },
    reopenDeal(deal) {
      reopenMutation.mutate(deal.id, {
        onSuccess: () => showUndoToast(t('deals.reopened'), () => restoreStatus(deal)),
      });
    },
    rescheduleDeal({ id, expectedClose }, date) {
      const restoreDate = (): void => updateMutation.mutate({ id, changes: { expectedClose } });
      updateMutation.mutate(
        { id, changes: { expectedClose: date } },
        { onSuccess: () => showUndoToast(t('deals.form.saved'), restoreDate) },
      );
    },
    async deleteDeal(deal, onDeleted) {
      const isConfirmed = await requestConfirmation({
        title: t('deals.deletion.title', { title: deal.title }),
        message: t('deals.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deleteMutation.mutate([deal.id], {
          onSuccess: () => {
            onDeleted();
            showUndoToast(t('deals.deletion.done'), () => restoreMutation.mutate([deal.id]));
          },
        });
      }
    },
  };
}
