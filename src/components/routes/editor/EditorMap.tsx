import { type ReactNode, useState } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { useI18n } from '@/context/I18nContext';
import { listWaypoints } from '@/domain/routes/routePath';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { useAddToRoute } from '@/hooks/useRoutePlanning';
import { useStopCandidates } from '@/hooks/useRoutes';
import type { StartPointPicker } from '@/hooks/useStartPointPicker';
import { RouteLayer } from '../RouteLayer';
import { RouteMap } from '../RouteMap';
import { CandidatePin } from './CandidatePin';
import { StartPointBar } from './StartPointBar';

interface Props {
  plan: RoutePlan;
  startPicker: StartPointPicker;
  onPressStop: (stop: PlanStop) => void;
}

/** The route, the contacts around it that can be added, and the choice of a start point. */
export function EditorMap({ plan, startPicker, onPressStop }: Props): ReactNode {
  const { t } = useI18n();
  const candidates = useStopCandidates(plan);
  const addToRoute = useAddToRoute(plan.id);
  const [selectedContactId, setSelectedContactId] = useState<string>();
  const selectedCandidate = candidates.find(({ contactId }) => contactId === selectedContactId);
  const clearSelection = (): void => setSelectedContactId(undefined);
  const { step, mapPoint, moveMapPoint } = startPicker;
  const isChoosingStart = step === 'map';

  const candidateBar = selectedCandidate && (
    <ActionBar
      title={selectedCandidate.label}
      action={{
        label: t('routes.addToRoute'),
        onPress: () => addToRoute([selectedCandidate.contactId]),
      }}
      dismissAction={{ label: t('common.close'), onPress: clearSelection }}
    />
  );

  return (
    <RouteMap
      points={listWaypoints(plan)}
      bar={isChoosingStart ? <StartPointBar picker={startPicker} /> : candidateBar}
      onPress={isChoosingStart ? moveMapPoint : clearSelection}
    >
      {!isChoosingStart &&
        candidates.map((record) => (
          <CandidatePin
            key={record.contactId}
            record={record}
            isSelected={record === selectedCandidate}
            onPress={() => setSelectedContactId(record.contactId)}
          />
        ))}
      <RouteLayer
        plan={plan}
        start={isChoosingStart ? mapPoint : undefined}
        onPressStop={onPressStop}
      />
    </RouteMap>
  );
}
