import { type ReactNode, useState } from 'react';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { addLocalDays, parseLocalDate, toLocalDate } from '@/domain/dates';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useRouteDeletion } from '@/hooks/useRouteDeletion';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useIsOwnRoute, useUpdateRoute } from '@/hooks/useRoutes';
import { useStoreMutation } from '@/hooks/useStoreMutation';
import { useToday } from '@/hooks/useToday';
import { duplicateRoute } from '@/services/database/repositories/routes';

export function RouteMenu({
  plan,
  onDeleted,
}: {
  plan: RoutePlan;
  onDeleted?: () => void;
}): ReactNode {
  const { t } = useI18n();
  const tomorrow = addLocalDays(useToday(), 1);
  const isOwnRoute = useIsOwnRoute(plan);
  const { openRoute } = useRouteNavigation();
  const routeUpdate = useUpdateRoute(plan.id);
  const deletion = useRouteDeletion();
  const [openDialog, setOpenDialog] = useState<'date' | 'duplicate' | null>(null);

  const duplication = useStoreMutation(async (store, date: Date) => {
    const copy = await duplicateRoute(store, { plan, date: toLocalDate(date) });
    showToast(t('routes.editor.duplicated'));
    await openRoute(copy.id);
  });

  return (
    <>
      <OverflowMenu
        items={[
          isOwnRoute &&
            plan.startedAt === null && {
              label: t('routes.editor.changeDate'),
              icon: 'calendar-outline',
              onPress: () => setOpenDialog('date'),
            },
          {
            label: t('routes.editor.duplicate'),
            icon: 'copy-outline',
            onPress: () => setOpenDialog('duplicate'),
          },
          isOwnRoute && {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => deletion.mutate(plan, { onSuccess: () => onDeleted?.() }),
          },
        ]}
      />
      {openDialog === 'date' && (
        <DateTimeDialog
          title={t('routes.editor.changeDate')}
          mode="date"
          initialValue={parseLocalDate(plan.date)}
          onSelect={(date) => routeUpdate.mutate({ date: toLocalDate(date) })}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'duplicate' && (
        <DateTimeDialog
          title={t('routes.editor.duplicateTitle')}
          mode="date"
          initialValue={parseLocalDate(tomorrow)}
          onSelect={duplication.mutate}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
