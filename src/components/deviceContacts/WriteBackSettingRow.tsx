import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/context/I18nContext';
import { useSettings } from '@/hooks/useSettings';

export function WriteBackSettingRow(): ReactNode {
  const { t } = useI18n();
  const [settings, updateSettings] = useSettings();
  return (
    <SwitchRow
      icon="phone-portrait-outline"
      title={t('deviceContacts.setting.title')}
      subtitle={t('deviceContacts.setting.subtitle')}
      value={settings.writeBackDefault}
      onChange={(writeBackDefault) => updateSettings({ writeBackDefault })}
    />
  );
}
