import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';

export function SyncSettingsRow(): ReactNode {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  const { icon, label } = useSyncIndicator();
  return (
    <ListRow
      title={t('sync.title')}
      subtitle={label}
      icon={icon}
      hasChevron
      onPress={() => navigate('Sync')}
    />
  );
}
