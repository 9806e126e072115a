import type { I18n } from '@/context/I18nContext';
import { toLocalDate } from '@/domain/dates';
import type { Deal } from '@/domain/deals/deal';

/** "Won on Jan 12", or only the status for a deal without a closing date. */
export function formatOutcome(
  { t, formatDate }: I18n,
  { status, closedAt }: Pick<Deal, 'status' | 'closedAt'>,
): string {
  return status === 'open' || closedAt === null
    ? t(`deals.status.${status}`)
    : t(`deals.closedOn.${status}`, { date: formatDate(toLocalDate(new Date(closedAt))) });
}
