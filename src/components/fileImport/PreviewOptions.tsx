import type { ReactNode } from 'react';
import { CurrencyField } from '@/components/deals/CurrencyField';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/context/I18nContext';
import { DEFAULT_ENCODING, ENCODINGS } from '@/domain/fileImport/importPreview';
import { useCountryOptions } from '@/hooks/useCountryOptions';
import type { PreviewProps } from './previewProps';

export function PreviewOptions({
  preview: { mapping, dealFormats },
  choices,
  onChange,
}: PreviewProps): ReactNode {
  const { t } = useI18n();
  const countryOptions = useCountryOptions();
  return (
    <Section title={t('fileImport.preview.options')}>
      <Column gap={12}>
        {mapping && (
          <ListGroup>
            <SwitchRow
              title={t('fileImport.preview.hasHeaderRow')}
              value={choices.hasHeaderRow ?? mapping.hasHeaderRow}
              onChange={(hasHeaderRow) => onChange({ hasHeaderRow })}
            />
          </ListGroup>
        )}
        {dealFormats && (
          <CurrencyField
            label={t('fileImport.preview.currency')}
            value={dealFormats.currency}
            onChange={(currency) => onChange({ currency })}
          />
        )}
        <SelectField
          label={t('fileImport.preview.country')}
          options={countryOptions}
          value={choices.countryCode ?? null}
          onChange={(countryCode) => onChange({ countryCode })}
          onClear={() => onChange({ countryCode: undefined })}
        />
        <SelectField
          label={t('fileImport.preview.encoding')}
          options={ENCODINGS.map((value) => ({ value, label: t(`fileImport.encodings.${value}`) }))}
          value={choices.encoding ?? DEFAULT_ENCODING}
          onChange={(encoding) => onChange({ encoding })}
        />
      </Column>
    </Section>
  );
}
