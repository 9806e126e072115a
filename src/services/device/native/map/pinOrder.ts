import { difference, keyBy } from 'es-toolkit';
import { useState } from 'react';
import type { Pin } from '@/domain/map/pins';

/** Reorders `pins` so that as many as possible have the index that they had in `previousPins`. */
export function preservePinIndexes(previousPins: Pin[], pins: Pin[]): Pin[] {
  const pinsById = keyBy(pins, (pin) => pin.id);
  const keptPins = previousPins.slice(0, pins.length).map((pin) => pinsById[pin.id]);
  const otherPins = difference(pins, keptPins);
  return pins.flatMap((_, index) => keptPins[index] ?? otherPins.pop() ?? []);
}

/**
 * For one render after its children change, the clustering library looks them up by their old
 * indexes. A pin whose index has changed is unmounted for that render, and its marker flickers.
 */
export function useStablePinOrder(pins: Pin[]): Pin[] {
  const [state, setState] = useState({ pins, orderedPins: pins });
  if (state.pins !== pins) {
    setState({ pins, orderedPins: preservePinIndexes(state.orderedPins, pins) });
  }
  return state.orderedPins;
}
