import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { ActivityScope } from '@/services/database/repositories/activityList';

/** The main action in the footer of a contact's or a deal's panel. */
export function LogActivityButton(scope: ActivityScope): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  return (
    <Button
      label={t('activities.log')}
      icon="add"
      fill
      onPress={() => inspector.pushPanel('ActivityForm', scope)}
    />
  );
}
