import type { ReactNode } from 'react';
import { CompleteFollowUpButton } from '@/components/activities/CompleteFollowUpButton';
import { SnoozeMenu } from '@/components/activities/SnoozeMenu';
import { useI18n } from '@/context/I18nContext';
import { type DueStatus, type FollowUp, formatFollowUpTitle } from '@/domain/activities/followUps';
import { formatCustomerName } from '@/domain/contacts/names';
import { ActivityCard } from './ActivityCard';
import { ContactChannelButton } from './ContactChannelButton';

interface Props {
  followUp: FollowUp;
  status: DueStatus;
}

export function FollowUpCard({ followUp, status }: Props): ReactNode {
  const { t, formatRelativeDate } = useI18n();
  return (
    <ActivityCard
      activity={followUp}
      title={formatFollowUpTitle(t, followUp)}
      details={[
        formatCustomerName(followUp.contact),
        status === 'dueToday' ? null : formatRelativeDate(followUp.followUpDue),
      ]}
      leading={
        <CompleteFollowUpButton
          followUp={followUp}
          color={status === 'overdue' ? 'error' : 'textMuted'}
        />
      }
      trailing={
        <>
          <SnoozeMenu followUp={followUp} color="textMuted" />
          <ContactChannelButton activity={followUp} />
        </>
      }
    />
  );
}
