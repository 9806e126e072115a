import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';

export function DeviceImportRow(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={t('deviceContacts.rowTitle')}
      subtitle={t('deviceContacts.rowSubtitle')}
      hasChevron
      onPress={() => navigation.navigate('DeviceImport')}
    />
  );
}
