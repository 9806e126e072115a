import type { ReactNode } from 'react';
import { ActionTile } from '@/components/ui/ActionTile';
import { useI18n } from '@/context/I18nContext';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useAddToRouteDraft } from '@/hooks/useRoutePlanning';
import { useRouteDraft } from '@/hooks/useRoutes';

/** Adds a contact to the route draft, or opens the draft if the contact is in it. */
export function RouteTile({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const draft = useRouteDraft().data;
  const addToRouteDraft = useAddToRouteDraft();
  const { openRoute } = useRouteNavigation();
  return draft?.stops.some((stop) => stop.contactId === contactId) ? (
    <ActionTile
      label={t('routes.tile.added')}
      icon="checkmark-circle"
      onPress={() => openRoute(draft.id)}
    />
  ) : (
    <ActionTile
      label={t('routes.tile.add')}
      icon="add-circle-outline"
      onPress={() => addToRouteDraft([contactId])}
    />
  );
}
