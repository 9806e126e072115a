import type { Action } from '@/components/ui/Button';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact } from '@/domain/contacts/contact';
import { formatCustomerName } from '@/domain/contacts/names';
import { MAX_STOP_COUNT } from '@/domain/routes/route';
import { removeStops } from '@/domain/routes/stopEdits';
import { updateRoute } from '@/services/database/repositories/routes';
import type { RouteAddition } from '@/services/database/repositories/routeStops';
import { useMapNavigation } from './useMapNavigation';
import { useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

/** Returns a function that tells the user which contacts became stops, and why others did not. */
export function useAdditionToast(): (addition: RouteAddition) => void {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const inspector = useInspector();
  const { startPinPlacement } = useMapNavigation();
  const routeUpdate = useStoreMutation(updateRoute);

  function describeOutcome(
    outcome: 'added' | 'duplicate' | 'noPosition',
    contacts: Contact[],
  ): string {
    const contact = getOnlyContact(contacts);
    return contact
      ? t(`routes.addition.${outcome}.named`, { name: formatCustomerName(contact) })
      : t(`routes.addition.${outcome}.counted`, { count: contacts.length });
  }

  function buildPlacementAction(contacts: Contact[]): Action {
    const contact = getOnlyContact(contacts);
    return {
      label: t('contacts.position.placeOnMap'),
      onPress: () =>
        contact
          ? startPinPlacement({ contactId: contact.id, coordinates: null })
          : inspector.openPanel('Unplaced', {}),
    };
  }

  return ({ routeId, added, duplicates, withoutCoordinates, overLimit }) => {
    const describeRefusal = (reason: string): string =>
      added.length > 0 ? t('routes.addition.partial', { count: added.length, reason }) : reason;

    if (overLimit.length > 0) {
      showErrorToast(describeRefusal(t('routes.addition.limit', { max: MAX_STOP_COUNT })));
    } else if (withoutCoordinates.length > 0) {
      showErrorToast(
        describeRefusal(describeOutcome('noPosition', withoutCoordinates)),
        buildPlacementAction(withoutCoordinates),
      );
    } else if (routeId === null) {
      showErrorToast(t('routes.addition.nothingToAdd'));
    } else if (added.length === 0) {
      showToast(describeOutcome('duplicate', duplicates));
    } else {
      const addedIds = added.map((contact) => contact.id);
      showUndoToast(describeOutcome('added', added), () =>
        routeUpdate.mutate({ id: routeId, edit: (plan) => removeStops(plan, addedIds) }),
      );
    }
  };
}

function getOnlyContact(contacts: Contact[]): Contact | undefined {
  return contacts.length === 1 ? contacts[0] : undefined;
}
