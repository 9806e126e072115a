import {
  type FormikConfig,
  type FormikContextType,
  FormikProvider,
  type FormikValues,
  useField,
  useFormik,
} from 'formik';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { TextInput } from 'react-native';
import { createRequiredContext } from '@/context/createRequiredContext';
import { useI18n } from '@/context/I18nContext';
import { TextField, type TextFieldProps } from './TextField';

type InputsByName = Map<string, TextInput | null>;

const [InputsContext, useInputs] = createRequiredContext<InputsByName>('InputsContext');

export function Form<Values extends FormikValues>({
  children,
  ...config
}: FormikConfig<Values>): ReactNode {
  const form = useFormik(config);
  return (
    <FormProvider form={form}>
      {typeof children === 'function' ? children(form) : children}
    </FormProvider>
  );
}

interface FormProviderProps<Values> {
  form: FormikContextType<Values>;
  children: ReactNode;
}

/** Provides `form`, and the registry with which the return key moves between its fields. */
export function FormProvider<Values>({ form, children }: FormProviderProps<Values>): ReactNode {
  const [inputs] = useState<InputsByName>(() => new Map());
  const { language } = useI18n();

  // Formik stores errors as text, so a change of language needs another validation.
  const translateErrors = useEffectEvent(() => {
    if (!form.isValid) {
      void form.validateForm();
    }
  });
  useEffect(() => translateErrors(), [language]);

  return (
    <InputsContext value={inputs}>
      <FormikProvider value={form}>{children}</FormikProvider>
    </InputsContext>
  );
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'ref'> {
  name: string;
  /** The field that the return key focuses. */
  nextName?: string;
}

export function FormTextField({ name, nextName, ...props }: FormTextFieldProps): ReactNode {
  const inputs = useInputs();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputs.get(nextName)?.focus(),
      }
    : {};
  return (
    <TextField
      ref={(input) => void inputs.set(name, input)}
      value={value}
      error={touched ? error : undefined}
      onChangeText={setValue}
      // Passing through an empty field is no mistake yet; submitting validates it.
      onBlur={() => value !== '' && setTouched(true)}
      {...returnKeyProps}
      {...props}
    />
  );
}
