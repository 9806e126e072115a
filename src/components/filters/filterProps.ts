import type { RecordFilter } from '@/domain/filters/recordFilter';

export interface FilterProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}
