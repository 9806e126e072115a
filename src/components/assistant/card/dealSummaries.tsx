import type { ReactNode } from 'react';
import { DealStatusPill } from '@/components/deals/DealStatusPill';
import { StagePill } from '@/components/stages/StagePill';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { CLOSED_PROBABILITIES, getStageChanges } from '@/domain/deals/transitions';
import { joinNonEmpty } from '@/domain/text';
import { useStage } from '@/hooks/useStages';
import { Caption, RecordHeading, type SummaryProps, ValueRow } from './summaryParts';

export function DealChangeSummary({
  command,
  records,
}: SummaryProps<'moveDeal' | 'closeDeal'>): ReactNode {
  const { t, formatPercent } = useI18n();
  const stage = useStage(command.intent === 'moveDeal' ? command.stageId : null);
  const { status, lostReason } = command.intent === 'closeDeal' ? command : {};
  const { deal, contacts } = records;
  if (!deal) {
    return null;
  }
  const changedDeal = {
    ...deal,
    ...(stage && getStageChanges(deal, stage)),
    ...(status && { status, probability: CLOSED_PROBABILITIES[status] }),
  };
  const from = formatPercent(deal.probability);
  const to = formatPercent(changedDeal.probability);
  return (
    <>
      <RecordHeading contact={contacts[0]} deal={deal} />
      <Row wrap>
        <DealStatusPill deal={deal} />
        <Icon name="arrow-forward" size={16} color="textMuted" />
        <DealStatusPill deal={changedDeal} />
      </Row>
      <Caption
        text={
          from === to
            ? t('assistant.card.probabilityStays', { percent: to })
            : t('assistant.card.probabilityChanges', { from, to })
        }
      />
      <Caption text={lostReason && t('assistant.card.lostReason', { reason: lostReason })} />
    </>
  );
}

export function NewDealSummary({ command, records }: SummaryProps<'createDeal'>): ReactNode {
  const { t, formatDate } = useI18n();
  const { title, stageId, expectedClose } = command;
  return (
    <>
      <RecordHeading contact={records.contacts[0]} deal={{ ...command, title: title ?? '' }} />
      <Row>
        <StagePill stageId={stageId} />
      </Row>
      <ValueRow
        icon="calendar-outline"
        text={
          expectedClose &&
          joinNonEmpty([t('deals.fields.expectedClose'), formatDate(expectedClose)])
        }
      />
    </>
  );
}
