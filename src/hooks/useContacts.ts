import type { UseQueryResult } from '@tanstack/react-query';
import type { Contact, ContactFields } from '@/domain/contacts/contact';
import type { Coordinates } from '@/domain/geo/coordinates';
import { findRecord } from '@/services/database/recordReads';
import {
  type ContactQuery,
  type ContactSummary,
  countContacts,
  listContacts,
} from '@/services/database/repositories/contactList';
import {
  listContactsWithoutCoordinates,
  requestGeocode,
  setManualPosition,
} from '@/services/database/repositories/contactPositions';
import {
  assignContacts,
  createContact,
  deleteContacts,
  listSharedTagIds,
  type NewContact,
  restoreContacts,
  updateContact,
} from '@/services/database/repositories/contacts';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';

const contactQueryKeys = {
  list: (query: ContactQuery) => ['contacts', 'list', query],
  count: (query: ContactQuery) => ['contacts', 'count', query],
  withoutCoordinates: ['contacts', 'withoutCoordinates'],
  sharedTags: (ids: string[]) => ['contacts', 'sharedTags', ids],
  detail: (id: string | null) => ['contacts', 'detail', id],
};

export function useContactList(query: ContactQuery): PagedQueryResult<ContactSummary> {
  return usePagedStoreQuery({
    queryKey: contactQueryKeys.list(query),
    topics: ['contact', 'deal', 'stage'],
    queryFn: (store, page) => listContacts(store, query, page),
  });
}

export function useContactCount(query: ContactQuery = {}): UseQueryResult<number> {
  return useStoreQuery({
    queryKey: contactQueryKeys.count(query),
    topics: ['contact'],
    queryFn: (store) => countContacts(store, query),
  });
}

export function useContactsWithoutCoordinates(): PagedQueryResult<Contact> {
  return usePagedStoreQuery({
    queryKey: contactQueryKeys.withoutCoordinates,
    topics: ['contact'],
    queryFn: listContactsWithoutCoordinates,
  });
}

export function useContact(id: string | null): UseQueryResult<Contact | null> {
  return useStoreQuery({
    queryKey: contactQueryKeys.detail(id),
    topics: ['contact'],
    queryFn: async (store) => (id === null ? null : findRecord(store, 'contact', id)),
  });
}

export function useSharedTagIds(ids: string[]): UseQueryResult<string[]> {
  return useStoreQuery({
    queryKey: contactQueryKeys.sharedTags(ids),
    topics: ['contact'],
    queryFn: (store) => listSharedTagIds(store, ids),
  });
}

export function useAssignContacts(): StoreMutation<{ ids: string[]; ownerId: string }> {
  return useStoreMutation(assignContacts);
}

export function useCreateContact(): StoreMutation<NewContact, Contact> {
  return useStoreMutation(createContact);
}

export function useUpdateContact(): StoreMutation<{ id: string; changes: Partial<ContactFields> }> {
  return useStoreMutation(updateContact);
}

export function useDeleteContacts(): StoreMutation<string[]> {
  return useStoreMutation(deleteContacts);
}

export function useRestoreContacts(): StoreMutation<string[]> {
  return useStoreMutation(restoreContacts);
}

export function useRequestGeocode(): StoreMutation<string> {
  return useStoreMutation(requestGeocode);
}

export function useSetManualPosition(): StoreMutation<{ id: string; coordinates: Coordinates }> {
  return useStoreMutation(setManualPosition);
}
