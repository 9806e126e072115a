import type { ReactNode } from 'react';
import type { Action } from '@/components/ui/Button';
import { DueContactCard } from '@/components/visits/DueContactCard';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import type { DueContact } from '@/domain/visits/dueDate';
import { useTargetStop } from '@/hooks/useTargetRoute';

/** Its button adds the contact to the target route, or opens that route if the contact is in it. */
export function DueVisitCard({ contact }: { contact: DueContact }): ReactNode {
  const { t } = useI18n();
  const { stop, addStop, openTargetRoute } = useTargetStop(contact.id);
  const name = formatCustomerName(contact);
  const action: Required<Action> = stop
    ? {
        icon: 'checkmark-circle',
        label: t('visits.due.inRoute', { name }),
        onPress: openTargetRoute,
      }
    : {
        icon: 'add-circle-outline',
        label: t('visits.due.addToRoute', { name }),
        onPress: addStop,
      };
  return <DueContactCard contact={contact} detail={contact.address?.city} action={action} />;
}
