import { uniqBy } from 'es-toolkit';
import type { Contact } from '../contacts/contact';
import { getCoordinates } from '../geo/coordinates';
import { MAX_STOP_COUNT, type RouteStop } from './route';

/** The outcome of adding stops to a route, with each contact in exactly one list. */
export interface StopAddition {
  /** The route's stops afterward. */
  stops: RouteStop[];
  added: Contact[];
  duplicates: Contact[];
  withoutCoordinates: Contact[];
  overLimit: Contact[];
}

export function appendStops(
  currentStops: RouteStop[],
  newStops: RouteStop[],
  contactsById: Map<string, Contact>,
): StopAddition {
  const addition: StopAddition = {
    stops: [...currentStops],
    added: [],
    duplicates: [],
    withoutCoordinates: [],
    overLimit: [],
  };
  for (const stop of uniqBy(newStops, ({ contactId }) => contactId)) {
    const contact = contactsById.get(stop.contactId);
    if (!contact || contact.deleted) {
      continue;
    }
    if (currentStops.some(({ contactId }) => contactId === contact.id)) {
      addition.duplicates.push(contact);
    } else if (!getCoordinates(contact)) {
      addition.withoutCoordinates.push(contact);
    } else if (addition.stops.length >= MAX_STOP_COUNT) {
      addition.overLimit.push(contact);
    } else {
      addition.added.push(contact);
      addition.stops.push(stop);
    }
  }
  return addition;
}

export function hasRefusals({ withoutCoordinates, overLimit }: StopAddition): boolean {
  return withoutCoordinates.length + overLimit.length > 0;
}
