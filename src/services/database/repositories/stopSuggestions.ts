import { not } from 'drizzle-orm';
import type { LocalDate } from '@/domain/dates';
import type { Gap } from '@/domain/routes/insertion';
import { selectShortestDetours } from '@/domain/visits/alongTheWay';
import type { DueContact } from '@/domain/visits/dueDate';
import { isOneOf } from '../conditions';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import { joinContacts, listDueContactRows } from './dueContacts';

export type StopSuggestion = DueContact & { detourMinutes: number };

export interface StopSuggestionQuery {
  date: LocalDate;
  gaps: Gap[];
  excludedIds: string[];
}

/** Lists the contacts that are due by the route's date and close to its path. */
export async function listStopSuggestions(
  store: WorkspaceStore,
  { date, gaps, excludedIds }: StopSuggestionQuery,
): Promise<StopSuggestion[]> {
  const condition = not(isOneOf(contacts.id, excludedIds));
  const rows = await listDueContactRows(store, { date, condition });
  return joinContacts(store, selectShortestDetours(rows, gaps));
}
