import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import { useAccessPrompt } from '@/hooks/useAddressBook';
import { useExternalLinks } from '@/hooks/useExternalLinks';

export function LimitedAccessBanner({ message }: { message: string }): ReactNode {
  const { t } = useI18n();
  const { openSystemSettings } = useExternalLinks();
  const presentAccessPicker = useAccessPrompt('presentAccessPicker');
  return (
    <Banner
      icon="lock-closed-outline"
      tone="warning"
      message={message}
      actions={[
        { label: t('deviceContacts.limited.chooseMore'), onPress: presentAccessPicker.mutate },
        { label: t('common.openSettings'), onPress: openSystemSettings },
      ]}
    />
  );
}
