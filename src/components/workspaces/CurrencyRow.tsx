import { type ReactNode, useState } from 'react';
import { CurrencySheet } from '@/components/deals/CurrencyField';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRequestErrorToast } from '@/hooks/useAccountMutation';
import { useIsWorkspaceOwner } from '@/hooks/useMembers';
import { useUpdateWorkspace } from '@/hooks/useWorkspaceManagement';

/** The currency of new deals. Only the owner can change it. */
export function CurrencyRow(): ReactNode {
  const { t } = useI18n();
  const workspace = useWorkspace();
  const isOwner = useIsWorkspaceOwner();
  const updateWorkspace = useUpdateWorkspace();
  const showRequestError = useRequestErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="cash-outline"
        title={t('workspaces.fields.currency')}
        subtitle={t(isOwner ? 'workspaces.fields.currencyHint' : 'workspaces.fields.setByOwner')}
        value={workspace.currency}
        hasChevron={isOwner}
        onPress={isOwner ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <CurrencySheet
          title={t('workspaces.fields.currency')}
          value={workspace.currency}
          onSelect={(currency) =>
            updateWorkspace.mutate({ currency }, { onError: showRequestError })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
