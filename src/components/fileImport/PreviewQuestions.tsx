import type { ReactNode } from 'react';
import { ContactPickerField } from '@/components/contacts/ContactPickerField';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import {
  countDealsWithoutContact,
  DEFAULT_ENCODING,
  ENCODINGS,
  hasEncodingError,
} from '@/domain/fileImport/importPreview';
import type { PreviewProps } from './previewProps';
import { ChoiceQuestion, QuestionCard } from './QuestionCard';

/** Asks about everything that the file leaves open. */
export function PreviewQuestions(props: PreviewProps): ReactNode {
  return (
    <>
      <EncodingQuestion {...props} />
      <DateOrderQuestion {...props} />
      <DecimalSeparatorQuestion {...props} />
      <DealContactQuestion {...props} />
    </>
  );
}

function EncodingQuestion({ preview, choices, onChange }: PreviewProps): ReactNode {
  const { t } = useI18n();
  const otherEncodings = ENCODINGS.filter(
    (encoding) => encoding !== (choices.encoding ?? DEFAULT_ENCODING),
  );
  return (
    hasEncodingError(preview) && (
      <ChoiceQuestion
        question={t('fileImport.questions.encoding')}
        options={otherEncodings.map((value) => ({
          value,
          label: t(`fileImport.encodings.${value}`),
        }))}
        value={null}
        onChange={(encoding) => onChange({ encoding })}
      />
    )
  );
}

function DateOrderQuestion({ preview: { dealFormats }, onChange }: PreviewProps): ReactNode {
  const { t, formatDate } = useI18n();
  const ambiguity = dealFormats?.dateOrder.ambiguity;
  return (
    ambiguity && (
      <ChoiceQuestion
        question={t('fileImport.questions.dateOrder', { value: ambiguity.text })}
        options={ambiguity.interpretations.map(({ format, value }) => ({
          value: format,
          label: formatDate(value),
        }))}
        value={dealFormats.dateOrder.format}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
    )
  );
}

function DecimalSeparatorQuestion({ preview: { dealFormats }, onChange }: PreviewProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const ambiguity = dealFormats?.decimalSeparator.ambiguity;
  return (
    ambiguity && (
      <ChoiceQuestion
        question={t('fileImport.questions.decimalSeparator', { value: ambiguity.text })}
        options={ambiguity.interpretations.map(({ format, value }) => ({
          value: format,
          label: formatMoney(value, dealFormats.currency),
        }))}
        value={dealFormats.decimalSeparator.format}
        onChange={(decimalSeparator) => onChange({ decimalSeparator })}
      />
    )
  );
}

function DealContactQuestion({
  preview,
  choices: { fallbackContactId },
  onChange,
}: PreviewProps): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const count = countDealsWithoutContact(preview, fallbackContactId);
  return (
    count > 0 && (
      <QuestionCard
        question={t('fileImport.questions.dealContact', { count })}
        isAnswered={fallbackContactId !== undefined}
      >
        <ContactPickerField
          label={t('deals.fields.contact')}
          contactId={fallbackContactId ?? null}
          onChange={(id) => onChange({ fallbackContactId: id })}
          onCreate={() =>
            inspector.openPanel('ContactForm', {
              onCreated: ({ id }) => onChange({ fallbackContactId: id }),
            })
          }
        />
      </QuestionCard>
    )
  );
}
