import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { GeocodeProgress } from '@/services/database/repositories/geocodeProgress';
import { ProgressCard } from './ProgressCard';

export function GeocodeProgressCard({
  placedCount,
  pendingCount,
  failedCount,
}: GeocodeProgress): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const isOnline = useIsOnline();
  const totalCount = placedCount + pendingCount + failedCount;
  if (totalCount === 0) {
    return null;
  }

  const isPending = pendingCount > 0;
  const isPaused = isPending && !isOnline;
  return (
    <ProgressCard
      icon={isPaused ? 'cloud-offline-outline' : 'location-outline'}
      tone={isPaused ? 'warning' : 'primary'}
      title={t(`fileImport.result.geocoding.${isPending ? 'running' : 'finished'}`)}
      subtitle={t('fileImport.result.geocoding.progress', {
        placed: placedCount,
        total: totalCount,
      })}
      progress={isPending ? 1 - pendingCount / totalCount : undefined}
      note={
        isPending
          ? t(`fileImport.result.geocoding.${isPaused ? 'offline' : 'background'}`)
          : undefined
      }
    >
      {failedCount > 0 && (
        <Button
          label={t('fileImport.result.geocoding.failed', { count: failedCount })}
          icon="alert-circle-outline"
          variant="outlined"
          onPress={() => inspector.openPanel('Unplaced', {})}
        />
      )}
    </ProgressCard>
  );
}
