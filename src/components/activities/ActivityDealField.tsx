import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useI18n } from '@/context/I18nContext';
import { joinNonEmpty } from '@/domain/text';
import { useContactDeals } from '@/hooks/useDeals';

interface Props {
  contactId: string;
  dealId: string | null;
  onChange: (dealId: string | null) => void;
}

/** Selects one of the contact's deals. Renders nothing for a contact without deals. */
export function ActivityDealField({ contactId, dealId, onChange }: Props): ReactNode {
  const { t, formatMoney } = useI18n();
  const deals = useContactDeals(contactId).data ?? [];
  return (
    deals.length > 0 && (
      <SelectField
        label={t('activities.form.deal')}
        options={deals.map(({ id, title, value, currency, status }) => ({
          value: id,
          label: title,
          description: joinNonEmpty([formatMoney(value, currency), t(`deals.status.${status}`)]),
        }))}
        value={dealId}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    )
  );
}
