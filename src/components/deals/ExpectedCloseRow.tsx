import { type ReactNode, useState } from 'react';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { DetailRow } from '@/components/ui/DetailRow';
import { useI18n } from '@/context/I18nContext';
import { countDaysBetween, parseLocalDate, toLocalDate } from '@/domain/dates';
import type { Deal } from '@/domain/deals/deal';
import { useDealActions } from '@/hooks/useDealActions';
import { useToday } from '@/hooks/useToday';

/** Shows the expected close date, and changes it without the deal form. */
export function ExpectedCloseRow({ deal }: { deal: Deal }): ReactNode {
  const { t, formatDate } = useI18n();
  const { rescheduleDeal } = useDealActions();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { expectedClose, status } = deal;
  const title = t('deals.fields.expectedClose');
  const overdueDayCount = status === 'open' ? countDaysBetween(expectedClose ?? today, today) : 0;
  const note =
    overdueDayCount > 0 ? t('deals.pastExpectedClose', { count: overdueDayCount }) : title;
  return (
    <>
      <DetailRow
        icon="calendar-outline"
        label={expectedClose ? formatDate(expectedClose) : t('deals.actions.setCloseDate')}
        note={expectedClose ? note : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={title}
          mode="date"
          initialValue={parseLocalDate(expectedClose ?? today)}
          onSelect={(date) => rescheduleDeal(deal, toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
