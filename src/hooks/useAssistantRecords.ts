import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { VisitRoutePreview } from '@/domain/assistant/conversation';
import type { RecordIndex } from '@/domain/assistant/names/recordIndex';
import type { Contact } from '@/domain/contacts/contact';
import type { LocalDate } from '@/domain/dates';
import { getRecordsById } from '@/services/database/recordReads';
import {
  loadRecordIndex,
  previewVisitRoute,
} from '@/services/database/repositories/assistantRecords';
import { useStoreQuery } from './useStoreQuery';

/** Rebuilds only while the screen is in front, so that edits on other screens do not pay for it. */
export function useRecordIndex(): UseQueryResult<RecordIndex> {
  return useStoreQuery({
    queryKey: ['assistant', 'index'],
    topics: ['contact', 'deal', 'stage', 'tag'],
    queryFn: loadRecordIndex,
    enabled: useIsFocused(),
  });
}

/** Keeps the order of `ids` and omits deleted contacts. */
export function useContactsById(ids: string[]): UseQueryResult<Contact[]> {
  return useStoreQuery({
    queryKey: ['assistant', 'contacts', ids],
    topics: ['contact'],
    async queryFn(store) {
      const contactsById = await getRecordsById(store, 'contact', ids);
      return compact(ids.map((id) => contactsById.get(id))).filter((contact) => !contact.deleted);
    },
  });
}

export function useVisitRoutePreview(
  date: LocalDate | null,
): UseQueryResult<VisitRoutePreview | null> {
  return useStoreQuery({
    queryKey: ['assistant', 'visitRoute', date],
    topics: ['activity', 'contact', 'route'],
    queryFn: async (store) => (date === null ? null : previewVisitRoute(store, date)),
  });
}
