import { EMPTY_FILTER } from '@/domain/filters/recordFilter';
import type { PipelineQuery } from '@/services/database/repositories/pipeline';

/** The tab, the search and the filters that the user has chosen. */
export type PipelineView = Required<Pick<PipelineQuery, 'status' | 'search' | 'filter'>>;

export interface PipelineViewProps {
  view: PipelineView;
  onChange: (changes: Partial<PipelineView>) => void;
}

export const NO_CRITERIA = { search: '', filter: EMPTY_FILTER };
