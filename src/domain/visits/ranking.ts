import { groupBy, mapValues, maxBy } from 'es-toolkit';

/** An open follow-up and the largest weighted deal value each count as this many days overdue. */
const FOLLOW_UP_DAYS = 14;
const MAX_DEAL_VALUE_DAYS = 28;

export interface RankingCandidate {
  id: string;
  /** Negative for a contact that is not due yet. */
  overdueDayCount: number;
}

/** The weighted value of one contact's open deals in one currency. */
export interface ContactDealValue {
  contactId: string;
  currency: string;
  weightedValue: number;
}

/** Sorts `candidates` from the most to the least urgent. */
export function rankDueContacts<Candidate extends RankingCandidate>(
  candidates: Candidate[],
  followUpContactIds: Set<string>,
  dealValues: ContactDealValue[],
): Candidate[] {
  const sharesByContactId = calculateValueShares(dealValues);
  const calculateScore = ({ id, overdueDayCount }: Candidate): number =>
    overdueDayCount +
    (followUpContactIds.has(id) ? FOLLOW_UP_DAYS : 0) +
    (sharesByContactId.get(id) ?? 0) * MAX_DEAL_VALUE_DAYS;
  return candidates
    .map((candidate) => ({ candidate, score: calculateScore(candidate) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}

/** Amounts are never converted, so each counts as a share of the largest one in its currency. */
function calculateValueShares(dealValues: ContactDealValue[]): Map<string, number> {
  const largestValues = mapValues(
    groupBy(dealValues, (value) => value.currency),
    (values) => maxBy(values, (value) => value.weightedValue)?.weightedValue,
  );
  const sharesByContactId = new Map<string, number>();
  for (const { contactId, currency, weightedValue } of dealValues) {
    const share = weightedValue / (largestValues[currency] || 1);
    sharesByContactId.set(contactId, Math.max(share, sharesByContactId.get(contactId) ?? 0));
  }
  return sharesByContactId;
}
