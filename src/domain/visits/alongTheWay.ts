import { sortBy } from 'es-toolkit';
import type { Contact } from '../contacts/contact';
import { getCoordinates } from '../geo/coordinates';
import { findCheapestInsertion, type Gap } from '../routes/insertion';

const MAX_SUGGESTION_COUNT = 5;
const MAX_DETOUR_MINUTES = 20;
/** 30 km/h along straight lines, which is about 40 km/h along roads. */
const METERS_PER_MINUTE = 500;
/** Leaving the road and rejoining it takes time even for a contact right on the line. */
const ACCESS_MINUTES = 3;

/** Selects the `candidates` with the shortest detours through one of `gaps`, shortest first. */
export function selectShortestDetours<Candidate extends Pick<Contact, 'lat' | 'lng'>>(
  candidates: Candidate[],
  gaps: Gap[],
): (Candidate & { detourMinutes: number })[] {
  const nearbyCandidates = candidates.flatMap((candidate) => {
    const point = getCoordinates(candidate);
    const detourMeters = point ? findCheapestInsertion(gaps, point).detourMeters : Infinity;
    const detourMinutes = ACCESS_MINUTES + Math.round(detourMeters / METERS_PER_MINUTE);
    return detourMinutes <= MAX_DETOUR_MINUTES ? [{ ...candidate, detourMinutes }] : [];
  });
  return sortBy(nearbyCandidates, ['detourMinutes']).slice(0, MAX_SUGGESTION_COUNT);
}
