import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { Button } from './Button';
import { FormProvider } from './Form';
import { Sheet, SheetBody } from './Sheet';

interface Props {
  title: string;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Replaces the Cancel button. */
  secondaryButton?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** The sheet of a short `Form`. It asks before its input is discarded. */
export function FormSheet({
  title,
  submitLabel,
  isDestructive,
  secondaryButton,
  children,
  onClose,
}: Props): ReactNode {
  const { t } = useI18n();
  const form = useFormikContext<object>();
  const confirmDiscard = useDiscardConfirmation();

  async function closeSheet(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <>
          {secondaryButton ?? (
            <Button label={t('common.cancel')} variant="outlined" onPress={closeSheet} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={form.isSubmitting}
            fill
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <FormProvider form={form}>
        <SheetBody>{children}</SheetBody>
      </FormProvider>
    </Sheet>
  );
}
