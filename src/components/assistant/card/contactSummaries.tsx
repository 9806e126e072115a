import type { ReactNode } from 'react';
import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { formatAddress } from '@/domain/contacts/address';
import type { ContactDetails } from '@/domain/contacts/contact';
import { findTagByName, pickLeastUsedColor } from '@/domain/tags/tagRules';
import { joinNonEmpty } from '@/domain/text';
import { useTags } from '@/hooks/useTags';
import { Caption, RecordHeading, type SummaryProps, ValueRow } from './summaryParts';

export function ActivitySummary({
  command,
  records,
}: SummaryProps<'logActivity' | 'addFollowUp'>): ReactNode {
  const { t, formatDateTime, formatLongDate } = useI18n();
  const { intent, activityType, at, note, followUpDue } = command;
  return (
    <>
      <RecordHeading contact={records.contacts[0]} />
      {intent === 'logActivity' && activityType && (
        <ValueRow
          icon={ACTIVITY_ICONS[activityType]}
          text={joinNonEmpty([t(`activities.types.${activityType}`), formatDateTime(new Date(at))])}
        />
      )}
      <ValueRow
        icon="alarm-outline"
        text={followUpDue && t('activities.followUp.dueOn', { date: formatLongDate(followUpDue) })}
      />
      <ValueRow icon="briefcase-outline" text={records.deal?.title} />
      <ValueRow icon="chatbox-outline" text={note} />
    </>
  );
}

export function NewContactSummary({ contact }: { contact: ContactDetails }): ReactNode {
  return (
    <>
      <RecordHeading contact={contact} />
      <ValueRow icon="location-outline" text={contact.address && formatAddress(contact.address)} />
      <ValueRow icon="call-outline" text={joinNonEmpty(contact.phones)} />
      <ValueRow icon="mail-outline" text={joinNonEmpty(contact.emails)} />
    </>
  );
}

export function TagSummary({ command, records }: SummaryProps<'addTag'>): ReactNode {
  const { t } = useI18n();
  const { data: tags = [], isSuccess } = useTags();
  const name = command.tagName ?? '';
  const tag = findTagByName(tags, name);
  return (
    <>
      <RecordHeading contact={records.contacts[0]} deal={records.deal} />
      <Row>
        <Pill
          variant="badge"
          label={tag?.name ?? name}
          color={tag?.color ?? pickLeastUsedColor(tags)}
        />
      </Row>
      {isSuccess && !tag && <Caption text={t('assistant.card.newTag')} />}
    </>
  );
}
