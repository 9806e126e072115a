import { type ReactNode, useState } from 'react';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { ActionBarFrame } from '@/components/ui/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/toast';
import { VisitIntervalSheet } from '@/components/visits/VisitIntervalSheet';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { useContactDeletion } from '@/hooks/useContactDeletion';
import { useAssignContacts, useSharedTagIds } from '@/hooks/useContacts';
import { useAddToRouteDraft } from '@/hooks/useRoutePlanning';
import { useAssignTag } from '@/hooks/useTags';

interface Props {
  contactIds: string[];
  onClear: () => void;
}

/** The actions for several selected contacts. */
export function ContactSelectionBar({ contactIds: ids, onClear }: Props): ReactNode {
  const { t } = useI18n();
  const ownerOptions = useOwnerOptions();
  const addToRouteDraft = useAddToRouteDraft();
  const assignContacts = useAssignContacts();
  const deleteWithConfirmation = useContactDeletion();
  const [openSheet, setOpenSheet] = useState<'tags' | 'interval' | 'owner' | null>(null);
  const count = ids.length;
  const buttonProps = { color: 'onNavigation', background: null, disabled: count === 0 } as const;
  useScreenBackButton(onClear);

  function assignOwner(ownerId: string): void {
    assignContacts.mutate(
      { ids, ownerId },
      { onSuccess: () => showToast(t('contacts.selection.assigned', { count })) },
    );
  }

  function deleteSelection(): void {
    const title = t('contacts.deletion.titleWithCount', { count });
    void deleteWithConfirmation({ ids, title, onDeleted: onClear });
  }

  return (
    <ActionBarFrame
      title={t('contacts.selection.count', { count })}
      dismissAction={{ label: t('contacts.selection.end'), onPress: onClear }}
    >
      <Row gap={0}>
        <IconButton
          {...buttonProps}
          icon="navigate-outline"
          label={t('routes.addToRoute')}
          onPress={() => addToRouteDraft(ids)}
        />
        <IconButton
          {...buttonProps}
          icon="pricetags-outline"
          label={t('contacts.selection.tag')}
          onPress={() => setOpenSheet('tags')}
        />
        <Menu
          items={[
            {
              icon: 'repeat-outline',
              label: t('visits.interval.set'),
              onPress: () => setOpenSheet('interval'),
            },
            ownerOptions.length > 0 && {
              icon: 'person-outline',
              label: t('contacts.selection.assign'),
              onPress: () => setOpenSheet('owner'),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: deleteSelection,
            },
          ]}
          renderAnchor={(openMenu) => (
            <IconButton
              {...buttonProps}
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={openMenu}
            />
          )}
        />
      </Row>
      {openSheet === 'tags' && <SharedTagsSheet ids={ids} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'interval' && (
        <VisitIntervalSheet contactIds={ids} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'owner' && (
        <OptionSheet
          title={t('contacts.selection.assign')}
          options={ownerOptions}
          value={null}
          onSelect={assignOwner}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ActionBarFrame>
  );
}

function SharedTagsSheet({ ids, onClose }: { ids: string[]; onClose: () => void }): ReactNode {
  const sharedTagIds = useSharedTagIds(ids).data ?? [];
  const assignTag = useAssignTag();
  return (
    <TagPickerSheet
      selectedIds={sharedTagIds}
      onToggle={(tagId, isAttached) =>
        assignTag.mutate({ entity: 'contact', ids, tagId, isAttached })
      }
      onClose={onClose}
    />
  );
}
