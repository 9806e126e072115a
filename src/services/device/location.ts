import type { Coordinates } from '@/domain/geo/coordinates';

export interface LocationAdapter {
  /** Shows the system prompt if the user has not answered it. Resolves to true when granted. */
  requestPermission: () => Promise<boolean>;
  /** True when the position can be read without any prompt. */
  isAvailable: () => Promise<boolean>;
  /** Rejects when location services are off or have no fix. */
  getCurrentCoordinates: () => Promise<Coordinates>;
}
