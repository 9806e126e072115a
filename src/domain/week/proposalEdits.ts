import type { LocalDate } from '../dates';
import { insertStop } from '../routes/insertion';
import { MAX_STOP_COUNT } from '../routes/route';
import { listContactIds, type PlanFields, type PlanStop } from '../routes/routePlan';
import { moveStop } from '../routes/stopEdits';
import type { ProposedDay, UnplannedVisit, WeekProposal } from './proposal';

/** A stop of the proposed route on `date`. */
export interface ProposedStop {
  stop: PlanStop;
  date: LocalDate;
}

/** Returns why `plan` cannot take `stop`. */
export function findMoveRefusal(plan: PlanFields, stop: PlanStop): 'duplicate' | 'limit' | null {
  if (listContactIds(plan.stops).includes(stop.contactId)) {
    return 'duplicate';
  }
  return plan.stops.length >= MAX_STOP_COUNT ? 'limit' : null;
}

/** An appointment can join only its own day, and a visit that cannot be driven to none. */
export function listTargetDays(proposal: WeekProposal, visit: UnplannedVisit): ProposedDay[] {
  if (visit.reason === 'no_position' || visit.reason === 'unreachable') {
    return [];
  }
  return proposal.days.filter(({ plan }) => visit.date === null || visit.date === plan.date);
}

/** The stop becomes an unplanned visit. An appointment stays bound to its date. */
export function removeProposedStop(proposal: WeekProposal, source: ProposedStop): WeekProposal {
  const { stop, date } = source;
  const visit: UnplannedVisit = { stop, date: stop.appointmentTime && date, reason: 'removed' };
  return { ...detachStop(proposal, source), unplannedVisits: [visit, ...proposal.unplannedVisits] };
}

export function moveStopToDay(
  proposal: WeekProposal,
  source: ProposedStop,
  targetDate: LocalDate,
): WeekProposal {
  return attachStop(detachStop(proposal, source), { stop: source.stop, date: targetDate });
}

export function moveStopToIndex(
  proposal: WeekProposal,
  { stop, date }: ProposedStop,
  targetIndex: number,
): WeekProposal {
  return updatePlan(proposal, date, (plan) => moveStop(plan, stop.contactId, targetIndex));
}

export function addUnplannedVisit(
  proposal: WeekProposal,
  visit: UnplannedVisit,
  targetDate: LocalDate,
): WeekProposal {
  return {
    ...attachStop(proposal, { stop: visit.stop, date: targetDate }),
    unplannedVisits: proposal.unplannedVisits.filter((other) => other !== visit),
  };
}

function detachStop(proposal: WeekProposal, { stop, date }: ProposedStop): WeekProposal {
  return updatePlan(proposal, date, (plan) => ({
    stops: plan.stops.filter(({ contactId }) => contactId !== stop.contactId),
  }));
}

/** The order source `added` makes the next measurement optimize the day around its appointments. */
function attachStop(proposal: WeekProposal, { stop, date }: ProposedStop): WeekProposal {
  return updatePlan(proposal, date, (plan) => {
    if (!stop.coordinates || findMoveRefusal(plan, stop)) {
      throw new Error(`contact ${stop.contactId} cannot become a stop on ${date}`);
    }
    return { stops: insertStop(plan, stop, stop.coordinates), orderSource: 'added' };
  });
}

function updatePlan(
  proposal: WeekProposal,
  date: LocalDate,
  buildChanges: (plan: PlanFields) => Partial<PlanFields>,
): WeekProposal {
  const days = proposal.days.map((day) =>
    day.plan.date === date ? { ...day, plan: { ...day.plan, ...buildChanges(day.plan) } } : day,
  );
  return { ...proposal, days };
}
