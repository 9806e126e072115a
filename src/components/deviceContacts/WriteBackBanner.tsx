import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useIsWriteBackPending } from '@/hooks/useWriteBack';

export function WriteBackBanner({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const isPending = useIsWriteBackPending(contactId);
  return (
    isPending && (
      <Banner
        icon="phone-portrait-outline"
        tone="primary"
        message={t('deviceContacts.writeBack.pending')}
        actions={[
          {
            label: t('deviceContacts.writeBack.action'),
            onPress: () => inspector.pushPanel('WriteBack', { contactId }),
          },
        ]}
      />
    )
  );
}
