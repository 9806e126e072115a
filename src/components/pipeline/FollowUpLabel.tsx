import type { ReactNode } from 'react';
import { formatDueText } from '@/components/activities/followUpText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import {
  countIdleDays,
  type DealActivityDates,
  type FollowUpStatus,
  getFollowUpStatus,
} from '@/domain/deals/followUpStatus';

const APPEARANCES: Record<FollowUpStatus, { icon: IconName; color: ColorName }> = {
  overdue: { icon: 'alert-circle', color: 'error' },
  dueToday: { icon: 'flag', color: 'success' },
  upcoming: { icon: 'flag-outline', color: 'textMuted' },
  idle: { icon: 'time-outline', color: 'warning' },
  none: { icon: 'remove-circle-outline', color: 'textMuted' },
};

interface Props {
  deal: DealActivityDates;
  today: LocalDate;
}

/** A deal's next follow-up, or how long it has been idle. */
export function FollowUpLabel({ deal, today }: Props): ReactNode {
  const i18n = useI18n();
  const status = getFollowUpStatus(deal, today);
  const { icon, color } = APPEARANCES[status];

  function formatLabel(): string {
    if (deal.nextFollowUpDue === null) {
      return status === 'idle'
        ? i18n.t('pipeline.idle', { count: countIdleDays(deal.lastActivityAt, today) })
        : i18n.t('pipeline.noFollowUp');
    }
    return status === 'overdue'
      ? formatDueText(i18n, deal.nextFollowUpDue, today)
      : i18n.formatRelativeDate(deal.nextFollowUpDue);
  }

  return (
    <Row gap={5} fill>
      <Icon name={icon} size={14} color={color} />
      <Text variant="secondaryStrong" color={color} numberOfLines={2} shrink>
        {formatLabel()}
      </Text>
    </Row>
  );
}
