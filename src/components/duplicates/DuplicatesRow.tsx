import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';

export function DuplicatesRow(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="git-merge-outline"
      title={t('duplicates.rowTitle')}
      subtitle={t('duplicates.rowSubtitle')}
      hasChevron
      onPress={() => navigation.navigate('Duplicates')}
    />
  );
}
