import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';

export function NoContactsState(): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="person-add-outline"
      title={t('contacts.emptyTitle')}
      message={t('contacts.emptyMessage')}
      action={{
        label: t('contacts.add'),
        icon: 'add',
        onPress: () => inspector.openPanel('ContactForm', {}),
      }}
      secondaryAction={{
        label: t('contacts.import'),
        onPress: () => navigation.navigate('ImportExport'),
      }}
    />
  );
}
