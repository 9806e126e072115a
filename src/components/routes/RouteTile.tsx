import type { ReactNode } from 'react';
import { ActionTile } from '@/components/ui/ActionTile';
import { useI18n } from '@/context/I18nContext';
import { useTargetStop } from '@/hooks/useTargetRoute';

/** Adds a contact to the target route, or opens that route if the contact is in it. */
export function RouteTile({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const { stop, addStop, openTargetRoute } = useTargetStop(contactId);
  return stop ? (
    <ActionTile label={t('routes.tile.added')} icon="checkmark-circle" onPress={openTargetRoute} />
  ) : (
    <ActionTile label={t('routes.tile.add')} icon="add-circle-outline" onPress={addStop} />
  );
}
