import { useState } from 'react';
import type { ContactSortOrder } from '@/services/database/repositories/contactList';
import { usePreference } from './usePreference';
import { useTags } from './useTags';

export interface ContactListQuery {
  search: string;
  tagIds: string[];
  sortOrder: ContactSortOrder;
}

interface ContactListControls {
  query: ContactListQuery;
  setSearch: (search: string) => void;
  setTagIds: (tagIds: string[]) => void;
  setSortOrder: (sortOrder: ContactSortOrder) => void;
  clearFilters: () => void;
}

export function useContactListQuery(): ContactListControls {
  const tags = useTags().data ?? [];
  const [search, setSearch] = useState('');
  const [tagIds, setTagIds] = useState<string[]>([]);
  const [sortOrder, setSortOrder] = usePreference<ContactSortOrder>('contactSortOrder');
  // A selected tag can be deleted, and would then filter without a chip to turn it off.
  const existingTagIds = tagIds.filter((id) => tags.some((tag) => tag.id === id));

  return {
    query: { search, tagIds: existingTagIds, sortOrder: sortOrder ?? 'name' },
    setSearch,
    setTagIds,
    setSortOrder,
    clearFilters() {
      setSearch('');
      setTagIds([]);
    },
  };
}
