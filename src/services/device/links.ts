import type { Coordinates } from '@/domain/geo/coordinates';

/** Hand-offs to other apps. Each rejects when no installed app can handle it. */
export interface Links {
  openUrl: (url: string) => Promise<void>;
  /** Opens the device's maps app at coordinates or a one-line address. */
  openDirections: (destination: Coordinates | string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export function encodeDestination(destination: Coordinates | string): string {
  return typeof destination === 'string'
    ? encodeURIComponent(destination)
    : `${destination.lat},${destination.lng}`;
}
