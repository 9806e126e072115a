import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { EMPTY_FILTER, type IdCriterion } from '@/domain/filters/recordFilter';
import type { FilterProps } from './filterProps';
import { formatValueRange } from './formatValueRange';
import { useFilterOptions } from './useFilterOptions';
import { ValueRangeSheet } from './ValueRangeSheet';

export interface FilterSheetProps extends FilterProps {
  /** The number of records that match `filter`. */
  resultCount?: number;
  onClose: () => void;
}

/** Every criterion in one sheet. A change applies at once. */
export function FilterSheet({ resultCount, onClose, ...props }: FilterSheetProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { filter, onChange } = props;
  const [isValueOpen, setIsValueOpen] = useState(false);
  const doneLabel =
    resultCount === undefined
      ? t('common.done')
      : t('map.filters.showResults', { count: resultCount });

  const footer = (
    <>
      <Button label={t('common.clear')} variant="outlined" onPress={() => onChange(EMPTY_FILTER)} />
      <Button label={doneLabel} fill onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('map.filters.title')} footer={footer} onClose={onClose}>
      <SheetBody>
        <IdCriterionSection {...props} criterion="stageIds" />
        <IdCriterionSection {...props} criterion="tagIds" />
        <IdCriterionSection {...props} criterion="ownerIds" />
        <PickerField
          label={t('map.filters.value.title')}
          valueText={filter.valueRange ? formatValueRange(filter.valueRange, i18n) : undefined}
          onPress={() => setIsValueOpen(true)}
          onClear={() => onChange({ ...filter, valueRange: null })}
        />
        <ListGroup>
          <SwitchRow
            title={t('map.filters.openFollowUp')}
            icon="flag-outline"
            value={filter.hasOpenFollowUp}
            onChange={(hasOpenFollowUp) => onChange({ ...filter, hasOpenFollowUp })}
          />
          <SwitchRow
            title={t('visits.due.title')}
            icon="repeat-outline"
            value={filter.isVisitDue}
            onChange={(isVisitDue) => onChange({ ...filter, isVisitDue })}
          />
        </ListGroup>
      </SheetBody>
      {isValueOpen && <ValueRangeSheet {...props} onClose={() => setIsValueOpen(false)} />}
    </Sheet>
  );
}

function IdCriterionSection({
  criterion,
  filter,
  onChange,
}: FilterProps & { criterion: IdCriterion }): ReactNode {
  const { t } = useI18n();
  const options = useFilterOptions()[criterion];
  const ids = filter[criterion];
  if (options.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text variant="secondaryStrong" color="textMuted">
        {t(`map.filters.${criterion}`)}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        {options.map(({ value, label, color }) => (
          <Chip
            key={value}
            label={label}
            dotColor={color}
            isSelected={ids.includes(value)}
            onPress={() => onChange({ ...filter, [criterion]: xor(ids, [value]) })}
          />
        ))}
      </Row>
    </Column>
  );
}
