import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import { RemindersButton } from '@/components/reminders/RemindersButton';
import { AgendaView } from '@/components/today/AgendaView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { AGENDA_SCOPES, type AgendaFilter, type AgendaScope } from '@/domain/today/agenda';
import { useAgenda } from '@/hooks/useAgenda';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { useWorkspacePreference } from '@/hooks/useWorkspacePreference';

export function TodayScreen(): ReactNode {
  const { t, formatLongDate } = useI18n();
  const { isPhone, gutter } = useLayout();
  const { isSolo } = useWorkspace();
  const [scope, setScope] = useWorkspacePreference<AgendaScope>('agendaScope');
  const filter: AgendaFilter = { today: useToday(), scope: scope ?? 'mine' };
  const { agendaQuery, expandSection } = useAgenda(filter);

  const scopeTabs = (
    <SegmentedTabs
      fitsContent={!isPhone}
      options={AGENDA_SCOPES.map((value) => ({ value, label: t(`today.scope.${value}`) }))}
      value={filter.scope}
      onChange={setScope}
    />
  );

  return (
    <Screen
      kind="tab"
      title={t('navigation.Today')}
      subtitle={formatLongDate(filter.today)}
      headerActions={
        <>
          {!isSolo && !isPhone && scopeTabs}
          <RemindersButton />
          <QuickAddButton isInHeader />
        </>
      }
    >
      {!isSolo && isPhone && (
        <View style={{ paddingHorizontal: gutter, paddingBottom: 12 }}>{scopeTabs}</View>
      )}
      <QueryView query={agendaQuery}>
        {(agenda) => <AgendaView agenda={agenda} filter={filter} onExpandSection={expandSection} />}
      </QueryView>
    </Screen>
  );
}
