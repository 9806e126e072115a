import type { ReactNode } from 'react';
import { AddressBookGate } from '@/components/deviceContacts/AddressBookGate';
import { HiddenContactState } from '@/components/deviceContacts/LimitedAccess';
import { WriteBackReview } from '@/components/deviceContacts/WriteBackReview';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { useI18n } from '@/context/I18nContext';
import { formatContactName } from '@/domain/contacts/names';
import { useContact } from '@/hooks/useContacts';
import { useWriteBackPlan } from '@/hooks/useWriteBack';

export function WriteBackPanel({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const { data: contact } = useContact(contactId);
  return (
    <Panel
      title={t('deviceContacts.writeBack.title')}
      subtitle={contact && formatContactName(contact)}
    >
      <AddressBookGate>{() => <WriteBackContent contactId={contactId} />}</AddressBookGate>
    </Panel>
  );
}

function WriteBackContent({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const planQuery = useWriteBackPlan(contactId);
  return (
    <QueryView query={planQuery}>
      {(plan) => {
        if (!plan) {
          return <EmptyState icon="trash-outline" tone="neutral" title={t('contacts.notFound')} />;
        }
        if (!plan.isWritable) {
          return <HiddenContactState contactId={contactId} isLinked={plan.link !== null} />;
        }
        // Other changes discard the choices that were made for the previous ones.
        return <WriteBackReview key={JSON.stringify(plan.changes)} plan={plan} />;
      }}
    </QueryView>
  );
}
