import type { ReactNode } from 'react';
import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { ChannelMenu } from '@/components/contacts/ChannelMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import type { ActivitySummary } from '@/domain/activities/activity';
import { formatContactName } from '@/domain/contacts/names';
import { useContactChannels } from '@/hooks/useContactChannels';

/** Calls the activity's contact, or writes to a contact who has only an e-mail address. */
export function ContactChannelButton({ activity }: { activity: ActivitySummary }): ReactNode {
  const { t } = useI18n();
  const { phones, emails } = useContactChannels(activity.contact, activity.dealId);
  const type = phones.length === 0 && emails.length > 0 ? 'email' : 'call';
  const channels = type === 'call' ? phones : emails;

  return (
    <ChannelMenu
      channels={channels}
      renderAnchor={(onPress) => (
        <IconButton
          icon={ACTIVITY_ICONS[type]}
          label={t(`today.${type}`, { name: formatContactName(activity.contact) })}
          color="primary"
          background={null}
          disabled={channels.length === 0}
          onPress={onPress}
        />
      )}
    />
  );
}
