import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { MultiSelectSheet } from '@/components/ui/MultiSelectSheet';
import { useI18n } from '@/context/I18nContext';
import type { IdCriterion } from '@/domain/filters/recordFilter';
import { CriterionChip } from './CriterionChip';
import type { FilterProps } from './filterProps';
import { formatValueRange } from './formatValueRange';
import { useFilterOptions } from './useFilterOptions';
import { ValueRangeSheet } from './ValueRangeSheet';

/** One chip per criterion, for the parent to lay out in a row. */
export function FilterChips(props: FilterProps): ReactNode {
  const { t } = useI18n();
  const { filter, onChange } = props;
  return (
    <>
      <IdCriterionChip {...props} criterion="tagIds" />
      <IdCriterionChip {...props} criterion="stageIds" />
      <ValueRangeChip {...props} />
      <IdCriterionChip {...props} criterion="ownerIds" />
      <Chip
        label={t('map.filters.openFollowUp')}
        icon="flag-outline"
        isSelected={filter.hasOpenFollowUp}
        isFloating
        onPress={() => onChange({ ...filter, hasOpenFollowUp: !filter.hasOpenFollowUp })}
      />
      <Chip
        label={t('visits.due.title')}
        icon="repeat-outline"
        isSelected={filter.isVisitDue}
        isFloating
        onPress={() => onChange({ ...filter, isVisitDue: !filter.isVisitDue })}
      />
    </>
  );
}

function IdCriterionChip({
  criterion,
  filter,
  onChange,
}: FilterProps & { criterion: IdCriterion }): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const options = useFilterOptions()[criterion];
  const label = t(`map.filters.${criterion}`);
  const ids = filter[criterion];
  const setIds = (nextIds: string[]): void => onChange({ ...filter, [criterion]: nextIds });

  if (options.length === 0 && ids.length === 0) {
    return null;
  }
  return (
    <>
      <CriterionChip
        label={label}
        summary={ids.length > 0 ? t('map.filters.withCount', { label, count: ids.length }) : null}
        onPress={() => setIsOpen(true)}
        onClear={() => setIds([])}
      />
      {isOpen && (
        <MultiSelectSheet
          title={label}
          options={options}
          value={ids}
          onChange={setIds}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ValueRangeChip({ filter, onChange }: FilterProps): ReactNode {
  const i18n = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CriterionChip
        label={i18n.t('map.filters.value.label')}
        summary={filter.valueRange && formatValueRange(filter.valueRange, i18n)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange({ ...filter, valueRange: null })}
      />
      {isOpen && (
        <ValueRangeSheet filter={filter} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
