import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useI18n } from '@/context/I18nContext';
import { useAddressBookAccess } from '@/hooks/useAddressBook';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { AccessExplanation } from './AccessExplanation';

/** Renders `children` once the app may read the address book, and until then asks or explains. */
export function AddressBookGate({
  children,
}: {
  children: (access: 'limited' | 'full') => ReactNode;
}): ReactNode {
  const { t } = useI18n();
  const { openSystemSettings } = useExternalLinks();
  const accessQuery = useAddressBookAccess();
  return (
    <QueryView query={accessQuery}>
      {(access) => {
        if (access === 'undetermined') {
          return <AccessExplanation />;
        }
        if (access === 'denied') {
          return (
            <EmptyState
              icon="lock-closed-outline"
              tone="warning"
              title={t('deviceContacts.denied.title')}
              message={t('deviceContacts.denied.message')}
              action={{
                label: t('common.openSettings'),
                icon: 'settings-outline',
                onPress: openSystemSettings,
              }}
            />
          );
        }
        return children(access);
      }}
    </QueryView>
  );
}
