import { type FormikConfig, type FormikHelpers, type FormikValues, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Form } from '@/components/ui/Form';
import { useI18n } from '@/context/I18nContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/i18n/errorMessages';
import { ApiError } from '@/services/api/apiError';

/** The field that an error code is about. Any other error is shown by `RequestStatus`. */
const FIELD_BY_ERROR_CODE: Record<string, string> = {
  email_taken: 'email',
  already_member: 'email',
  wrong_password: 'password',
  invalid_reset_code: 'code',
  invalid_invite_code: 'code',
};

interface Props<Values> extends Omit<FormikConfig<Values>, 'onSubmit'> {
  onSubmit: (values: Values) => Promise<void>;
  onSuccess?: (values: Values) => void;
}

/** A `Form` that sends a request. A failure keeps the input and shows the reason. */
export function RequestForm<Values extends FormikValues>({
  onSubmit,
  onSuccess,
  ...config
}: Props<Values>): ReactNode {
  async function submitRequest(values: Values, form: FormikHelpers<Values>): Promise<void> {
    form.setStatus(undefined);
    try {
      await onSubmit(values);
      onSuccess?.(values);
    } catch (error) {
      const fieldName = error instanceof ApiError ? FIELD_BY_ERROR_CODE[error.code] : undefined;
      const failure: RequestFailure = {
        error,
        fieldName: fieldName && fieldName in values ? fieldName : null,
        values,
      };
      form.setStatus(failure);
    }
  }

  return <Form {...config} onSubmit={submitRequest} />;
}

/** Kept in Formik's `status`, because each validation replaces its `errors`. */
interface RequestFailure {
  error: unknown;
  fieldName: string | null;
  values: object;
}

/** Returns the server's objection to `fieldName`, or with null to the form, until an edit. */
export function useRequestError(fieldName: string | null): string | null {
  const { t } = useI18n();
  const form = useFormikContext<object>();
  const failure: RequestFailure | undefined = form.status;
  return failure?.fieldName === fieldName && failure.values === form.values
    ? translateError(t, failure.error)
    : null;
}

/** Shows why a `RequestForm` has failed, or that it cannot be sent offline. */
export function RequestStatus({ worksOffline }: { worksOffline?: boolean }): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const message = useRequestError(null);
  if (message) {
    return <Banner icon="alert-circle-outline" tone="error" message={message} />;
  }
  return (
    !isOnline &&
    !worksOffline && (
      <Banner icon="cloud-offline-outline" tone="warning" message={t('account.offline')} />
    )
  );
}

export function SubmitButton({ label }: { label: string }): ReactNode {
  const { isSubmitting, handleSubmit } = useFormikContext();
  return <Button label={label} isLoading={isSubmitting} onPress={handleSubmit} />;
}
