import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { useI18n } from '@/context/I18nContext';
import { COMMON_CURRENCY_CODES, CURRENCY_CODES } from '@/domain/money/currencies';

const EXAMPLE_AMOUNT = 1000;

interface Props extends Partial<FieldProps> {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ value, onChange, ...field }: Props): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const label = field.label ?? t('deals.fields.currency');
  return (
    <>
      <PickerField {...field} label={label} valueText={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencySheet
          title={label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface SheetProps {
  title: string;
  value: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: SheetProps): ReactNode {
  const { formatMoney } = useI18n();
  const options = uniq([props.value, ...COMMON_CURRENCY_CODES, ...CURRENCY_CODES]).map((code) => ({
    value: code,
    label: code,
    description: formatMoney(EXAMPLE_AMOUNT, code),
  }));
  return <OptionSheet {...props} options={options} />;
}
