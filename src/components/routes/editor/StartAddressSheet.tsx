import { type ReactNode, useState } from 'react';
import { CountryField } from '@/components/contacts/CountryField';
import { Banner } from '@/components/ui/Banner';
import { Form, FormTextField } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import type { StartPoint } from '@/domain/routes/route';
import {
  buildStartAddressSchema,
  fromStartAddressValues,
  type StartAddressValues,
} from '@/domain/routes/startAddressForm';
import { translateError } from '@/i18n/errorMessages';
import { geocodeAddress } from '@/services/api/geocoding';

interface Props {
  countryCode: string;
  onFound: (start: StartPoint) => void;
  onClose: () => void;
}

export function StartAddressSheet({ countryCode, onFound, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const { apiClient } = useServices();
  // `error` is null when the geocoder answered without a match.
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  async function findAddress(values: StartAddressValues): Promise<void> {
    const { address, label } = fromStartAddressValues(values);
    try {
      const match = await geocodeAddress(apiClient, address);
      if (match) {
        onFound({ lat: match.lat, lng: match.lng, label });
      } else {
        setFailure({ error: null });
      }
    } catch (error) {
      setFailure({ error });
    }
  }

  return (
    <Form
      initialValues={{ label: '', line1: '', city: '', postalCode: '', countryCode }}
      validationSchema={buildStartAddressSchema(t)}
      onSubmit={findAddress}
    >
      <FormSheet
        title={t('routes.start.title')}
        submitLabel={t('routes.start.confirm')}
        onClose={onClose}
      >
        {failure && (
          <Banner
            icon="alert-circle"
            tone="error"
            message={
              failure.error === null
                ? t('routes.start.addressNotFound')
                : translateError(t, failure.error)
            }
          />
        )}
        <FormTextField
          name="line1"
          nextName="city"
          label={t('contacts.form.line1')}
          autoCapitalize="words"
          autoComplete="address-line1"
        />
        <Row align="flex-start" wrap>
          <FormTextField
            name="city"
            nextName="postalCode"
            label={t('contacts.form.city')}
            autoCapitalize="words"
            fill
          />
          <FormTextField
            name="postalCode"
            nextName="label"
            label={t('contacts.form.postalCode')}
            autoCapitalize="characters"
            autoComplete="postal-code"
            fill
          />
        </Row>
        <CountryField name="countryCode" />
        <FormTextField
          name="label"
          label={t('routes.start.name')}
          placeholder={t('routes.start.namePlaceholder')}
          autoComplete="off"
          returnKeyType="done"
        />
      </FormSheet>
    </Form>
  );
}
