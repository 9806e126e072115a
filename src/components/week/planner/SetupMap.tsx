import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StartPointBar } from '@/components/routes/editor/StartPointBar';
import { StartMarker } from '@/components/routes/RouteLayer';
import { RouteMap } from '@/components/routes/RouteMap';
import { useInspector } from '@/context/InspectorContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { WeekVisit } from '@/domain/week/weekRequest';
import type { StartPointPicker } from '@/hooks/useStartPointPicker';
import { VisitPin } from '../VisitPin';

interface Props {
  visits: WeekVisit[];
  start: Coordinates | null;
  startPicker: StartPointPicker;
}

/** The start point and the visits that are about to be planned. */
export function SetupMap({ visits, start, startPicker }: Props): ReactNode {
  const inspector = useInspector();
  const isChoosingStart = startPicker.step === 'map';
  const shownStart = isChoosingStart ? startPicker.mapPoint : start;
  return (
    <RouteMap
      points={compact([start, ...visits.map(({ stop }) => stop.coordinates)])}
      bar={isChoosingStart && <StartPointBar picker={startPicker} />}
      onPress={isChoosingStart ? startPicker.moveMapPoint : undefined}
    >
      {!isChoosingStart &&
        visits.map(({ stop: { contactId, coordinates, name }, date }) => (
          <VisitPin
            key={`${contactId}/${date}`}
            coordinates={coordinates}
            date={date}
            label={name}
            onPress={() => inspector.openPanel('Contact', { contactId })}
          />
        ))}
      {shownStart && <StartMarker coordinates={shownStart} />}
    </RouteMap>
  );
}
