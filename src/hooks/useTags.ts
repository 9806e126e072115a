import type { UseQueryResult } from '@tanstack/react-query';
import { useStoreQuery } from './useStoreQuery';
import type { Tag } from '@/domain/tags/tag';
import { listTags } from '@/services/database/repositories/tags';

export function useTags(): UseQueryResult<Tag[]> {
  return useStoreQuery({ queryKey: ['tags'], topics: ['tag'], queryFn: listTags });
}
