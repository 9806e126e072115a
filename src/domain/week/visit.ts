import type { Coordinates } from '../geo/coordinates';
import type { Instant } from '../records';

/** An activity of type `visit`, logged or planned, joined with its contact. */
export interface Visit {
  id: string;
  contactId: string;
  at: Instant;
  name: string;
  coordinates: Coordinates | null;
}
