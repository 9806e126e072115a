import type { ReactNode } from 'react';
import type { Action } from '@/components/ui/Button';
import { DueContactCard } from '@/components/visits/DueContactCard';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import type { DueContact } from '@/domain/visits/dueDate';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useAddToRouteDraft } from '@/hooks/useRoutePlanning';
import { useRouteDraft } from '@/hooks/useRoutes';

/** Its button adds the contact to the route draft, or opens the draft if the contact is in it. */
export function DueVisitCard({ contact }: { contact: DueContact }): ReactNode {
  const { t } = useI18n();
  const draft = useRouteDraft().data;
  const addToRouteDraft = useAddToRouteDraft();
  const { openRoute } = useRouteNavigation();
  const name = formatCustomerName(contact);
  const action: Required<Action> = draft?.stops.some((stop) => stop.contactId === contact.id)
    ? {
        icon: 'checkmark-circle',
        label: t('visits.due.inRoute', { name }),
        onPress: () => openRoute(draft.id),
      }
    : {
        icon: 'add-circle-outline',
        label: t('visits.due.addToRoute', { name }),
        onPress: () => addToRouteDraft([contact.id]),
      };
  return <DueContactCard contact={contact} detail={contact.address?.city} action={action} />;
}
