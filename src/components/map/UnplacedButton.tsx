import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useContactCount } from '@/hooks/useContacts';

export function UnplacedButton(): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const count = useContactCount({ hasCoordinates: false }).data ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <Chip
      label={t('map.unplaced.button', { count })}
      icon="alert-circle"
      color="warning"
      isFloating
      onPress={() => inspector.openPanel('Unplaced', {})}
    />
  );
}
