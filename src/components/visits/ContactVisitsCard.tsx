import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import type { Contact } from '@/domain/contacts/contact';
import { toLocalDate } from '@/domain/dates';
import { calculateDueDate } from '@/domain/visits/dueDate';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { useContactVisits } from '@/hooks/useVisits';
import type { ContactVisits } from '@/services/database/repositories/contactVisits';
import { describeDueDate } from './dueText';
import { VisitIntervalSheet } from './VisitIntervalSheet';

interface DateText {
  text: string;
  color: ColorName;
}

/** The contact's visit interval, last visit and next visit. */
export function ContactVisitsCard({ contact }: { contact: Contact }): ReactNode {
  const { t } = useI18n();
  const visits = useContactVisits(contact.id).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = contact.visitIntervalWeeks;
  const hasDates = visits && Boolean(count ?? visits.lastVisitAt ?? visits.plannedDate);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="repeat-outline"
          title={count ? t('visits.interval.weeks', { count }) : t('visits.interval.set')}
          subtitle={count ? t('visits.interval.title') : undefined}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
        {hasDates && <VisitDates contact={contact} {...visits} />}
      </ListGroup>
      {isSheetOpen && (
        <VisitIntervalSheet
          contactIds={[contact.id]}
          value={count}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function VisitDates({
  contact: { createdAt, visitIntervalWeeks },
  lastVisitAt,
  plannedDate,
}: ContactVisits & { contact: Contact }): ReactNode {
  const i18n = useI18n();
  const { t, formatRelativeDate } = i18n;
  const today = useToday();

  function describeLastVisit(): DateText {
    return lastVisitAt
      ? { text: formatRelativeDate(toLocalDate(new Date(lastVisitAt))), color: 'text' }
      : { text: t('visits.notVisited'), color: 'textMuted' };
  }

  function describeNextVisit(): DateText {
    if (plannedDate) {
      const date = formatRelativeDate(plannedDate);
      return { text: t('visits.planned', { date }), color: 'primary' };
    }
    if (visitIntervalWeeks === null) {
      return { text: t('visits.notPlanned'), color: 'textMuted' };
    }
    const history = { createdAt, visitIntervalWeeks, lastVisitAt };
    return {
      text: describeDueDate(history, today, i18n),
      color: calculateDueDate(history) <= today ? 'warning' : 'text',
    };
  }

  return (
    <Row align="flex-start" gap={12} wrap style={styles.dates}>
      <VisitDate label={t('visits.lastVisit')} {...describeLastVisit()} />
      <VisitDate label={t('visits.nextVisit')} {...describeNextVisit()} />
    </Row>
  );
}

function VisitDate({ label, text, color }: DateText & { label: string }): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Column role="group" aria-label={label} fill style={hasLargeText && styles.fullWidth}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
  dates: { paddingHorizontal: 16, paddingVertical: 10 },
});
