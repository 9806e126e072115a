import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useUnlinkContact } from '@/hooks/useWriteBack';

export function UnlinkButton({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const unlinkContact = useUnlinkContact();
  return (
    <Button
      label={t('deviceContacts.writeBack.unlink')}
      icon="unlink-outline"
      variant="text"
      isCompact
      isLoading={unlinkContact.isPending}
      onPress={() => unlinkContact.mutate(contactId, { onSuccess: inspector.popPanel })}
    />
  );
}
