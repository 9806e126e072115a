import type { ActivitySummary } from '@/domain/activities/activity';
import type { DueStatus, FollowUp } from '@/domain/activities/followUps';
import type { SectionName } from '@/domain/today/agenda';
import type { DueContact } from '@/domain/visits/dueDate';
import type { Agenda } from '@/services/database/repositories/agenda';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';

export type AgendaRow = { key: string } & (
  | { kind: 'header'; section: SectionName; totalCount: number }
  | { kind: 'showMore'; section: SectionName }
  | { kind: 'followUp'; followUp: FollowUp; status: DueStatus }
  | { kind: 'appointment'; appointment: ActivitySummary }
  | { kind: 'dueVisit'; contact: DueContact }
  | { kind: 'deal'; deal: DealSummary }
);

/** Flattens the non-empty `sections` into the rows of one virtualized list. */
export function buildAgendaRows(agenda: Agenda, sections: SectionName[]): AgendaRow[] {
  return sections
    .filter((section) => agenda[section].items.length > 0)
    .flatMap((section) => {
      const { items, totalCount } = agenda[section];
      const rows: AgendaRow[] = [
        { key: `header/${section}`, kind: 'header', section, totalCount },
        ...buildItemRows(agenda, section),
      ];
      if (items.length < totalCount) {
        rows.push({ key: `showMore/${section}`, kind: 'showMore', section });
      }
      return rows;
    });
}

function buildItemRows(agenda: Agenda, section: SectionName): AgendaRow[] {
  switch (section) {
    case 'appointments':
      return agenda.appointments.items.map((appointment) => ({
        key: `appointment/${appointment.id}`,
        kind: 'appointment',
        appointment,
      }));
    case 'dueVisits':
      return agenda.dueVisits.items.map((contact) => ({
        key: `dueVisit/${contact.id}`,
        kind: 'dueVisit',
        contact,
      }));
    case 'deals':
      return agenda.deals.items.map((deal) => ({ key: `deal/${deal.id}`, kind: 'deal', deal }));
    default:
      return agenda[section].items.map((followUp) => ({
        key: `followUp/${followUp.id}`,
        kind: 'followUp',
        followUp,
        status: section,
      }));
  }
}
