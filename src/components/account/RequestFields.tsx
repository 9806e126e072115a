import { useFormikContext } from 'formik';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { FormTextField } from '@/components/ui/Form';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { MIN_PASSWORD_LENGTH } from '@/domain/accounts/accountForms';
import { useRequestError } from './RequestForm';

type Props = ComponentProps<typeof FormTextField>;

/** A field of a `RequestForm`. Without `nextName`, its return key submits the form. */
export function RequestField(props: Props): ReactNode {
  const { isSubmitting, handleSubmit } = useFormikContext();
  const error = useRequestError(props.name);
  const submitKeyProps: Partial<Props> = {
    returnKeyType: 'go',
    onSubmitEditing: () => !isSubmitting && handleSubmit(),
  };
  return (
    <FormTextField
      autoCorrect={false}
      {...(!props.nextName && submitKeyProps)}
      {...(error && { error })}
      {...props}
    />
  );
}

export function NameField(props: Partial<Props>): ReactNode {
  const { t } = useI18n();
  return (
    <RequestField
      name="name"
      label={t('signIn.fields.name')}
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function EmailField(props: Partial<Props>): ReactNode {
  const { t } = useI18n();
  return (
    <RequestField
      name="email"
      label={t('signIn.fields.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="username"
      {...props}
    />
  );
}

export function PasswordField(props: Partial<Props>): ReactNode {
  const { t } = useI18n();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <RequestField
      name="password"
      label={t('signIn.fields.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'signIn.fields.hidePassword' : 'signIn.fields.showPassword')}
          color="textMuted"
          background={null}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: Partial<Props>): ReactNode {
  const { t } = useI18n();
  return (
    <PasswordField
      name="newPassword"
      label={t('signIn.fields.newPassword')}
      hint={t('signIn.fields.passwordLength', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
