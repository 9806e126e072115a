import type { ReactNode } from 'react';
import { CurrencyField } from '@/components/deals/CurrencyField';
import { Form, FormTextField } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  formatValueRangeInput,
  parseValueRange,
  validateValueRange,
} from '@/domain/filters/valueRangeForm';
import { getDecimalSeparator } from '@/domain/money/parseAmount';
import type { FilterProps } from './filterProps';

export function ValueRangeSheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactNode {
  const { t, locale } = useI18n();
  const { currency } = useWorkspace();
  const separator = getDecimalSeparator(locale);
  const range = filter.valueRange ?? { currency, min: null, max: null };
  const amountProps = {
    placeholder: t('map.filters.value.noLimit'),
    keyboardType: 'decimal-pad',
    autoComplete: 'off',
    maxLength: 20,
    fill: true,
  } as const;

  return (
    <Form
      initialValues={formatValueRangeInput(range, separator)}
      validate={(input) => validateValueRange(t, input, separator)}
      onSubmit={(input) => {
        onChange({ ...filter, valueRange: parseValueRange(input, separator) });
        onClose();
      }}
    >
      {({ values, setFieldValue }) => (
        <FormSheet
          title={t('map.filters.value.title')}
          submitLabel={t('map.filters.value.apply')}
          onClose={onClose}
        >
          <Row gap={12} align="flex-start" wrap>
            <FormTextField
              {...amountProps}
              name="min"
              nextName="max"
              label={t('map.filters.value.min')}
            />
            <FormTextField {...amountProps} name="max" label={t('map.filters.value.max')} />
          </Row>
          <CurrencyField
            value={values.currency}
            onChange={(code) => setFieldValue('currency', code)}
          />
        </FormSheet>
      )}
    </Form>
  );
}
