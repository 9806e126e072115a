import { useState } from 'react';
import type { Coordinates } from '@/domain/geo/coordinates';
import { WORLD_REGION } from '@/domain/geo/region';
import { type StartFields, type StartPoint, toStartFields } from '@/domain/routes/route';
import { useStoredViewport } from './useMapCamera';

type PickerStep = 'options' | 'address' | 'contact' | 'map';

interface PickerState {
  step: PickerStep | null;
  /** The candidate of the `map` step. */
  mapPoint: Coordinates | null;
  onChosen?: (start: StartPoint) => void;
}

interface PickerOptions {
  /** The first candidate of the `map` step. Null proposes the center of the map. */
  origin: Coordinates | null;
  returnToStart: boolean;
  saveChanges: (changes: Partial<StartFields>, options?: { onSuccess: () => void }) => void;
}

export interface StartPointPicker extends PickerState, Pick<PickerOptions, 'returnToStart'> {
  /** `onChosen` is called once the new start point is stored. */
  openPicker: (onChosen?: (start: StartPoint) => void) => void;
  closePicker: () => void;
  showStep: (step: PickerStep) => void;
  moveMapPoint: (mapPoint: Coordinates) => void;
  chooseStart: (start: StartPoint) => void;
  setReturnToStart: (returnToStart: boolean) => void;
}

const CLOSED_STATE: PickerState = { step: null, mapPoint: null };

/** The state that the start point's sheets share with the map. */
export function useStartPointPicker(options: PickerOptions): StartPointPicker {
  const [state, setState] = useState(CLOSED_STATE);
  const [viewport] = useStoredViewport();
  const { lat, lng } = options.origin ?? viewport ?? WORLD_REGION;
  return {
    ...state,
    returnToStart: options.returnToStart,
    openPicker: (onChosen) => setState({ step: 'options', mapPoint: { lat, lng }, onChosen }),
    closePicker: () => setState(CLOSED_STATE),
    showStep: (step) => setState({ ...state, step }),
    moveMapPoint: (mapPoint) => setState({ ...state, mapPoint }),
    chooseStart(start) {
      options.saveChanges(toStartFields(start), {
        onSuccess: () => {
          setState(CLOSED_STATE);
          state.onChosen?.(start);
        },
      });
    },
    setReturnToStart: (returnToStart) => options.saveChanges({ returnToStart }),
  };
}
