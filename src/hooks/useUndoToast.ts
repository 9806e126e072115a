import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';

export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const { t } = useI18n();
  return (message, onUndo) => showToast(message, { label: t('common.undo'), onPress: onUndo });
}
