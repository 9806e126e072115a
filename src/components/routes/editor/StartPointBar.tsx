import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { useI18n } from '@/context/I18nContext';
import { useScreenBackButton } from '@/hooks/useBackButton';
import type { StartPointPicker } from '@/hooks/useStartPointPicker';

/** Confirms the point of the picker's `map` step. */
export function StartPointBar({ picker }: { picker: StartPointPicker }): ReactNode {
  const { t } = useI18n();
  const { mapPoint, chooseStart, closePicker } = picker;
  useScreenBackButton(closePicker);
  return (
    <ActionBar
      title={t('routes.start.title')}
      subtitle={t('routes.start.mapHint')}
      action={{
        label: t('routes.start.confirm'),
        onPress: () => mapPoint && chooseStart({ ...mapPoint, label: '' }),
      }}
      dismissAction={{ label: t('common.cancel'), onPress: closePicker }}
    />
  );
}
