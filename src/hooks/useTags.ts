import type { UseQueryResult } from '@tanstack/react-query';
import type { Tag, TagFields } from '@/domain/tags/tag';
import { createRecord, updateRecords } from '@/services/database/recordWrites';
import {
  assignTag,
  countContactsByTag,
  deleteTag,
  findOrCreateTag,
  listTags,
  type TagAssignment,
} from '@/services/database/repositories/tags';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useTags(): UseQueryResult<Tag[]> {
  return useStoreQuery({ queryKey: ['tags', 'list'], topics: ['tag'], queryFn: listTags });
}

export function useContactCountsByTag(): UseQueryResult<Record<string, number>> {
  return useStoreQuery({
    queryKey: ['tags', 'contactCounts'],
    topics: ['contact'],
    queryFn: countContactsByTag,
  });
}

export function useCreateTag(): StoreMutation<TagFields, Tag> {
  return useStoreMutation((store, fields) => createRecord(store, 'tag', fields));
}

export function useFindOrCreateTag(): StoreMutation<string, Tag> {
  return useStoreMutation(findOrCreateTag);
}

export function useUpdateTag(): StoreMutation<{ id: string; changes: Partial<TagFields> }> {
  return useStoreMutation((store, { id, changes }) => updateRecords(store, 'tag', [id], changes));
}

export function useDeleteTag(): StoreMutation<string> {
  return useStoreMutation(deleteTag);
}

export function useAssignTag(): StoreMutation<TagAssignment> {
  return useStoreMutation(assignTag);
}
