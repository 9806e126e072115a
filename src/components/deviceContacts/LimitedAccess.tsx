import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PANEL_PADDING } from '@/components/ui/Panel';
import { useI18n } from '@/context/I18nContext';
import { useAccessPrompt } from '@/hooks/useAddressBook';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { UnlinkButton } from './UnlinkButton';

export function LimitedAccessBanner(): ReactNode {
  const { t } = useI18n();
  const actions = useAccessActions();
  return (
    <Banner
      icon="lock-closed-outline"
      tone="warning"
      message={t('deviceContacts.limited.message')}
      actions={actions}
    />
  );
}

export function HiddenContactState({
  contactId,
  isLinked,
}: {
  contactId: string;
  isLinked: boolean;
}): ReactNode {
  const { t } = useI18n();
  const [chooseContacts, openSettings] = useAccessActions();
  return (
    <>
      <EmptyState
        icon="eye-off-outline"
        tone="warning"
        title={t('deviceContacts.writeBack.hiddenTitle')}
        message={t('deviceContacts.writeBack.hiddenMessage')}
        action={chooseContacts}
        secondaryAction={openSettings}
      />
      {isLinked && (
        <View style={styles.footer}>
          <UnlinkButton contactId={contactId} />
        </View>
      )}
    </>
  );
}

function useAccessActions(): [Action, Action] {
  const { t } = useI18n();
  const { openSystemSettings } = useExternalLinks();
  const presentAccessPicker = useAccessPrompt('presentAccessPicker');
  return [
    { label: t('deviceContacts.limited.chooseMore'), onPress: presentAccessPicker.mutate },
    { label: t('common.openSettings'), onPress: openSystemSettings },
  ];
}

const styles = StyleSheet.create({ footer: { padding: PANEL_PADDING } });
