import { uniqBy } from 'es-toolkit';
import type { Contact } from '../contacts/contact';
import type { LocalDate } from '../dates';
import { buildStop, type StartPoint } from '../routes/route';
import { buildPlanStop, isRoutable, type PlanStop, type RoutePlan } from '../routes/routePlan';
import type { WorkingDay } from './workingDays';

/** The server takes 100 coordinates, and the start point is one of them. */
export const MAX_WEEK_VISIT_COUNT = 99;

export interface WeekVisit {
  stop: PlanStop;
  /** Null for a visit that can take place on any day. */
  date: LocalDate | null;
}

export interface RankedContacts {
  /** The most urgent due contacts, in order of urgency. */
  contacts: Contact[];
  totalCount: number;
}

/** What the user has already scheduled in a week. */
export interface ScheduledWeek {
  /** The routes that are not done. */
  routes: RoutePlan[];
  /** The planned visit activities, as stops with an appointment. */
  appointments: WeekVisit[];
}

export interface WeekRequest extends ScheduledWeek {
  start: StartPoint;
  returnToStart: boolean;
  days: WorkingDay[];
  dwellMinutes: number;
  dueContacts: RankedContacts;
}

/** A proposal has one route per day, so it can replace only a single route that has not begun. */
export function isDayReplaceable(routes: RoutePlan[], date: LocalDate): boolean {
  const dayRoutes = routes.filter((route) => route.date === date);
  return (
    dayRoutes.length <= 1 &&
    dayRoutes.every((route) => route.startedAt === null && route.stops.every(isRoutable))
  );
}

/** The stops and appointments on `days`. A contact that is both on one day is one visit. */
export function listScheduledVisits(week: ScheduledWeek, days: WorkingDay[]): WeekVisit[] {
  return days.flatMap(({ date }) => {
    const appointments = week.appointments
      .filter((visit) => visit.date === date)
      .map((visit) => visit.stop);
    const routeStops = week.routes
      .filter((route) => route.date === date)
      .flatMap((route) => route.stops)
      .filter((stop) => stop.status === 'pending')
      .map((stop) => {
        const appointment = appointments.find(({ contactId }) => contactId === stop.contactId);
        return { ...stop, appointmentTime: appointment?.appointmentTime ?? stop.appointmentTime };
      });
    const stops = uniqBy([...routeStops, ...appointments], (stop) => stop.contactId);
    return stops.map((stop) => ({ stop, date }));
  });
}

/** Lists the scheduled visits and then the due contacts, so a visit's index is its rank. */
export function listWeekVisits(request: Omit<WeekRequest, 'start' | 'returnToStart'>): WeekVisit[] {
  const { days, dueContacts, dwellMinutes } = request;
  const dueVisits = dueContacts.contacts.map((contact) => ({
    stop: buildPlanStop({ ...buildStop(contact.id), dwellMinutes }, contact),
    date: null,
  }));
  return [...listScheduledVisits(request, days), ...dueVisits];
}
