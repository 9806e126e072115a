import type { ReactNode } from 'react';
import { StagePill } from '@/components/stages/StagePill';
import { Pill } from '@/components/ui/Pill';
import { RECORD_COLORS } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import type { Deal } from '@/domain/deals/deal';

const OUTCOME_COLORS = { won: RECORD_COLORS.green, lost: RECORD_COLORS.red };

/** The stage of an open deal, or the outcome of a closed one. */
export function DealStatusPill({ deal }: { deal: Pick<Deal, 'status' | 'stageId'> }): ReactNode {
  const { t } = useI18n();
  return deal.status === 'open' ? (
    <StagePill stageId={deal.stageId} />
  ) : (
    <Pill label={t(`deals.status.${deal.status}`)} color={OUTCOME_COLORS[deal.status]} />
  );
}
