import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useI18n();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
