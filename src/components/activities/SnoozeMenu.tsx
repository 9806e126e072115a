import { type ReactNode, useState } from 'react';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import type { ColorName } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import {
  type FollowUp,
  formatFollowUpTitle,
  listDueDateShortcuts,
} from '@/domain/activities/followUps';
import { parseLocalDate, toLocalDate } from '@/domain/dates';
import { useFollowUpActions } from '@/hooks/useFollowUpActions';
import { useToday } from '@/hooks/useToday';

const SHORTCUT_ICONS = { tomorrow: 'sunny-outline', nextWeek: 'play-forward-outline' } as const;

interface Props {
  followUp: FollowUp;
  color: ColorName;
}

export function SnoozeMenu({ followUp, color }: Props): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const { snoozeFollowUp } = useFollowUpActions(followUp);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { followUpDue } = followUp;

  const shortcutItems = listDueDateShortcuts(today)
    .filter(({ date }) => date > followUpDue)
    .map(({ name, date }): MenuItem => ({
      label: t(`activities.followUp.shortcuts.${name}`),
      icon: SHORTCUT_ICONS[name],
      onPress: () => snoozeFollowUp(date),
    }));
  const pickerItem: MenuItem = {
    label: t('activities.followUp.pickDate'),
    icon: 'calendar-outline',
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <>
      <Menu
        items={[...shortcutItems, pickerItem]}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="alarm-outline"
            label={t('activities.followUp.snooze', { title: formatFollowUpTitle(t, followUp) })}
            color={color}
            background={null}
            onPress={openMenu}
          />
        )}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('activities.form.followUpDue')}
          mode="date"
          initialValue={parseLocalDate(followUpDue > today ? followUpDue : today)}
          onSelect={(date) => snoozeFollowUp(toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
