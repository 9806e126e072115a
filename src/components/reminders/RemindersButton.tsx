import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { useI18n } from '@/context/I18nContext';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { ReminderSettings } from './ReminderSettings';

const APPEARANCES = {
  off: { icon: 'notifications-outline', color: 'text' },
  on: { icon: 'notifications', color: 'primary' },
  denied: { icon: 'notifications-off', color: 'warning' },
} as const;

export function RemindersButton(): ReactNode {
  const { t } = useI18n();
  const { isEnabled, hasPermission } = useReminderSetting();
  const [isOpen, setIsOpen] = useState(false);
  const enabledAppearance = hasPermission === false ? APPEARANCES.denied : APPEARANCES.on;

  return (
    <>
      <IconButton
        {...(isEnabled ? enabledAppearance : APPEARANCES.off)}
        label={t('today.reminders.title')}
        background="surface"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('today.reminders.title')} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <ReminderSettings />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
