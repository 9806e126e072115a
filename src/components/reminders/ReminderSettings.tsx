import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/context/I18nContext';
import { APPOINTMENT_LEAD_MINUTES, getFollowUpReminderTime } from '@/domain/reminders/reminders';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { useToday } from '@/hooks/useToday';

export function ReminderSettings(): ReactNode {
  const { t, formatTime } = useI18n();
  const today = useToday();
  const { openSystemSettings } = useExternalLinks();
  const { isEnabled, hasPermission, setEnabled } = useReminderSetting();

  return (
    <Column gap={8}>
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('today.reminders.switch')}
          subtitle={t('today.reminders.description', {
            time: formatTime(getFollowUpReminderTime(today)),
            minutes: APPOINTMENT_LEAD_MINUTES,
          })}
          value={isEnabled}
          onChange={setEnabled}
        />
      </ListGroup>
      {isEnabled && hasPermission === false && (
        <Banner
          icon="notifications-off-outline"
          tone="warning"
          message={t('today.reminders.denied')}
          actions={[{ label: t('common.openSettings'), onPress: openSystemSettings }]}
        />
      )}
    </Column>
  );
}
