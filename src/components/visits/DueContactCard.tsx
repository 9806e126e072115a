import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TimelineCard } from '@/components/routes/editor/TimelineCard';
import { Avatar } from '@/components/ui/Avatar';
import type { Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import type { DueContact } from '@/domain/visits/dueDate';
import { useToday } from '@/hooks/useToday';
import { describeDueDate } from './dueText';

interface Props {
  contact: DueContact;
  /** Precedes the due date. */
  detail?: string;
  action: Required<Action>;
}

export function DueContactCard({ contact, detail, action }: Props): ReactNode {
  const i18n = useI18n();
  const inspector = useInspector();
  const today = useToday();
  const name = formatCustomerName(contact);
  return (
    <TimelineCard
      badge={<Avatar name={name} size={36} />}
      title={name}
      subtitle={joinNonEmpty([detail, describeDueDate(contact, today, i18n)])}
      control={
        <Column justify="center" style={styles.action}>
          <IconButton {...action} color="primary" background={null} />
        </Column>
      }
      onPress={() => inspector.openPanel('Contact', { contactId: contact.id })}
    />
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: 4 } });
