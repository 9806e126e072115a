import { useState } from 'react';
import type { Coordinates } from '@/domain/geo/coordinates';
import { type StartFields, type StartPoint, toStartFields } from '@/domain/routes/route';

type PickerStep = 'options' | 'address' | 'contact' | 'map';

interface PickerState {
  step: PickerStep | null;
  /** The candidate of the `map` step. */
  mapPoint: Coordinates | null;
  onChosen?: () => void;
}

interface PickerOptions {
  /** The first candidate of the `map` step. */
  origin: Coordinates | null;
  returnToStart: boolean;
  saveChanges: (changes: Partial<StartFields>, options?: { onSuccess: () => void }) => void;
}

export interface StartPointPicker extends PickerState, Pick<PickerOptions, 'returnToStart'> {
  /** `onChosen` is called once the new start point is stored. */
  openPicker: (onChosen?: () => void) => void;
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
  return {
    ...state,
    returnToStart: options.returnToStart,
    openPicker: (onChosen) => setState({ step: 'options', mapPoint: options.origin, onChosen }),
    closePicker: () => setState(CLOSED_STATE),
    showStep: (step) => setState({ ...state, step }),
    moveMapPoint: (mapPoint) => setState({ ...state, mapPoint }),
    chooseStart(start) {
      options.saveChanges(toStartFields(start), {
        onSuccess: () => {
          setState(CLOSED_STATE);
          state.onChosen?.();
        },
      });
    },
    setReturnToStart: (returnToStart) => options.saveChanges({ returnToStart }),
  };
}
