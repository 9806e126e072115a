import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { parseLocalDate } from '@/domain/dates';
import type { WeekVisit } from '@/domain/week/weekRequest';

interface Props {
  visit: WeekVisit;
  children: ReactNode;
  onRemove?: () => void;
  onClose: () => void;
}

/** What the sheets of a proposed stop and of an unplanned visit share. */
export function VisitSheet({
  visit: { stop, date },
  children,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t, formatLongDate, formatTime } = useI18n();
  const inspector = useInspector();

  function showContact(): void {
    onClose();
    void inspector.openPanel('Contact', { contactId: stop.contactId });
  }

  return (
    <Sheet title={stop.name} onClose={onClose}>
      <SheetBody>
        {date !== null && stop.appointmentTime !== null && (
          <Banner
            icon="lock-closed"
            tone="primary"
            message={t('visits.proposal.fixedAppointment', {
              date: formatLongDate(date),
              time: formatTime(parseLocalDate(date, stop.appointmentTime)),
            })}
          />
        )}
        {children}
        <ListGroup>
          <ListRow
            title={t('routes.stop.showContact')}
            icon="person-outline"
            onPress={showContact}
          />
          {onRemove && (
            <ListRow
              title={t('routes.stop.remove')}
              icon="trash-outline"
              isDestructive
              onPress={onRemove}
            />
          )}
        </ListGroup>
      </SheetBody>
    </Sheet>
  );
}
