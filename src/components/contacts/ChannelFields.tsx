import { FieldArray, useField } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/Form';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { MAX_EMAIL_COUNT, MAX_PHONE_COUNT } from '@/domain/contacts/contact';

const CHANNELS = {
  phones: { keyboardType: 'phone-pad', maxCount: MAX_PHONE_COUNT },
  emails: { keyboardType: 'email-address', maxCount: MAX_EMAIL_COUNT },
} as const;

interface Props {
  name: keyof typeof CHANNELS;
  autoFocus: boolean;
}

/** The editable list of a contact's phones or e-mail addresses. */
export function ChannelFields({ name, autoFocus }: Props): ReactNode {
  const { t } = useI18n();
  const [{ value: entries }, { initialValue: initialEntries = [] }] = useField<string[]>(name);
  const { keyboardType, maxCount } = CHANNELS[name];
  return (
    <FieldArray name={name}>
      {({ push, remove }) => (
        <Column gap={4}>
          {entries.map((_, index) => (
            <FormTextField
              key={index}
              name={`${name}.${index}`}
              label={t(`contacts.form.${name}.label`, { number: index + 1 })}
              keyboardType={keyboardType}
              autoFocus={autoFocus || index >= initialEntries.length}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              trailing={
                entries.length > 1 && (
                  <IconButton
                    icon="remove-circle-outline"
                    label={t(`contacts.form.${name}.remove`, { number: index + 1 })}
                    color="textMuted"
                    background={null}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
          ))}
          {entries.length < maxCount && (
            <Row>
              <Button
                label={t(`contacts.form.${name}.add`)}
                icon="add"
                variant="text"
                isCompact
                onPress={() => push('')}
              />
            </Row>
          )}
        </Column>
      )}
    </FieldArray>
  );
}
