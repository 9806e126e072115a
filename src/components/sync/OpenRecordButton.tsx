import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { canRetryRejection, type Rejection } from '@/domain/sync/rejection';

interface Props {
  rejection: Rejection;
  name: string;
}

/** Opens the contact or deal of a rejected change in the inspector. */
export function OpenRecordButton({ rejection, name }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { entity, entityId } = rejection;
  if (!canRetryRejection(rejection) || (entity !== 'contact' && entity !== 'deal')) {
    return null;
  }
  return (
    <IconButton
      icon="chevron-forward"
      label={t('sync.rejections.open', { name })}
      onPress={() =>
        entity === 'contact'
          ? inspector.openPanel('Contact', { contactId: entityId })
          : inspector.openPanel('Deal', { dealId: entityId })
      }
    />
  );
}
