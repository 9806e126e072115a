import type { Contact } from '@/domain/contacts/contact';
import { addLocalDays, parseLocalDate, toLocalDate } from '@/domain/dates';
import {
  buildRouteFields,
  buildStop,
  DEFAULT_START_TIME,
  type RouteFields,
  toStartFields,
  toStoredStops,
} from '@/domain/routes/route';

const OFFICE = { lat: 37.7893, lng: -122.4013, label: 'Office' };

/** One stop per city. Tomorrow's order is a poor one, so that optimizing it has an effect. */
const DEMO_DAYS = [
  { dayOffset: -2, cities: ['San Mateo', 'Redwood City', 'Palo Alto', 'San Jose'] },
  { dayOffset: -1, cities: ['Berkeley', 'Walnut Creek', 'Concord'] },
  { dayOffset: 0, cities: ['San Francisco', 'San Rafael', 'Berkeley', 'Oakland', 'Hayward'] },
  { dayOffset: 1, cities: ['Fremont', 'Oakland', 'San Ramon', 'Hayward', 'Walnut Creek'] },
  { dayOffset: 3, cities: ['San Francisco', 'San Mateo', 'Palo Alto', 'San Jose'] },
];

/** The routes have no path yet; the app requests it when it first shows them. */
export function buildDemoRoutes(ownerId: string, contacts: Contact[]): RouteFields[] {
  const placedContacts = contacts.filter((contact) => contact.lat !== null);
  const routes = DEMO_DAYS.map(({ dayOffset, cities }, dayIndex) => {
    const date = addLocalDays(toLocalDate(new Date()), dayOffset);
    const stops = cities
      .flatMap(
        (city) => placedContacts.filter(({ address }) => address?.city === city)[dayIndex] ?? [],
      )
      .map((contact) => buildStop(contact.id));
    const route = buildRouteFields({
      ownerId,
      date,
      ...toStartFields(OFFICE),
      stops: toStoredStops(stops),
    });
    return dayOffset < 0 ? completeRoute(route) : route;
  });
  return routes.filter((route) => route.stops.length > 0);
}

function completeRoute(route: RouteFields): RouteFields {
  return {
    ...route,
    status: 'done',
    startedAt: parseLocalDate(route.date, DEFAULT_START_TIME).toISOString(),
    stops: route.stops.map((stop) => ({ ...stop, status: 'visited' })),
  };
}
