import { useState } from 'react';
import { useUpdateRoute } from './useRoutes';
import type { Coordinates } from '@/domain/geo/coordinates';
import { type StartPoint, toStartFields } from '@/domain/routes/route';
import { getOrigin, type RoutePlan } from '@/domain/routes/routePlan';

type PickerStep = 'options' | 'address' | 'contact' | 'map';

interface PickerState {
  step: PickerStep | null;
  /** The candidate of the `map` step. */
  mapPoint: Coordinates | null;
  onChosen?: () => void;
}

export interface StartPointPicker extends PickerState {
  /** `onChosen` is called once the new start point is stored. */
  openPicker: (onChosen?: () => void) => void;
  closePicker: () => void;
  showStep: (step: PickerStep) => void;
  moveMapPoint: (mapPoint: Coordinates) => void;
  chooseStart: (start: StartPoint) => void;
}

const CLOSED_STATE: PickerState = { step: null, mapPoint: null };

/** The state that the start point's sheets share with the editor's map. */
export function useStartPointPicker(plan: RoutePlan): StartPointPicker {
  const routeUpdate = useUpdateRoute(plan.id);
  const [state, setState] = useState(CLOSED_STATE);
  return {
    ...state,
    openPicker: (onChosen) => setState({ step: 'options', mapPoint: getOrigin(plan), onChosen }),
    closePicker: () => setState(CLOSED_STATE),
    showStep: (step) => setState({ ...state, step }),
    moveMapPoint: (mapPoint) => setState({ ...state, mapPoint }),
    chooseStart(start) {
      routeUpdate.mutate(toStartFields(start), {
        onSuccess: () => {
          setState(CLOSED_STATE);
          state.onChosen?.();
        },
      });
    },
  };
}
