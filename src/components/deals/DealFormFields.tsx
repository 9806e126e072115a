import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { FormContactField } from '@/components/contacts/FormContactField';
import { TagField } from '@/components/tags/TagField';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/Form';
import { Column, Row } from '@/components/ui/Stack';
import { OwnerField } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import type { DealStatus } from '@/domain/deals/deal';
import type { DealFormValues } from '@/domain/deals/dealForm';
import type { Stage } from '@/domain/stages/stage';
import { useLayout } from '@/hooks/useLayout';
import { CurrencyField } from './CurrencyField';
import { DealStageFields } from './DealStageFields';

interface Props {
  stages: Stage[];
  status: DealStatus;
}

export function DealFormFields({ stages, status }: Props): ReactNode {
  const { t } = useI18n();
  const { hasLargeText } = useLayout();
  const { values, initialValues, setFieldValue } = useFormikContext<DealFormValues>();
  return (
    <>
      <FormTextField
        name="title"
        nextName="value"
        label={t('deals.fields.title')}
        autoFocus={initialValues.title === ''}
        autoCapitalize="sentences"
        autoComplete="off"
      />
      <FormContactField
        label={t('deals.fields.contact')}
        onChange={(contactId) => setFieldValue('contactId', contactId)}
      />
      <Row gap={12} align="flex-start" wrap>
        <Column style={hasLargeText ? { width: '100%' } : { flex: 3 }}>
          <FormTextField
            name="value"
            label={t('deals.fields.value')}
            placeholder="0"
            keyboardType="decimal-pad"
            returnKeyType="done"
            autoComplete="off"
          />
        </Column>
        <Column style={hasLargeText ? { width: '100%' } : { flex: 2 }}>
          <CurrencyField
            value={values.currency}
            onChange={(currency) => setFieldValue('currency', currency)}
          />
        </Column>
      </Row>
      {status === 'open' && <DealStageFields stages={stages} />}
      <DateField
        label={t('deals.fields.expectedClose')}
        value={values.expectedClose}
        onChange={(date) => setFieldValue('expectedClose', date)}
        onClear={() => setFieldValue('expectedClose', null)}
      />
      <TagField value={values.tagIds} onChange={(tagIds) => setFieldValue('tagIds', tagIds)} />
      <OwnerField value={values.ownerId} onChange={(userId) => setFieldValue('ownerId', userId)} />
    </>
  );
}
