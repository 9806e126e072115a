import { intersection, orderBy, union, uniq } from 'es-toolkit';
import { type Analysis, listMentions, listRecordMentions } from '../analysis';
import type { Target } from '../command';
import { getGap } from '../text/spans';
import { isCertain } from './certainty';
import { type Mention, RANKS } from './findMentions';

/** Text about a contact often names others in passing. Text about a deal rarely does. */
const CONFLICT_RANKS = { contact: RANKS.fullName, deal: RANKS.partialName };

/** Leaves room for a possessive ending and a space. */
const MAX_QUALIFIER_GAP = 3;

interface Resolution {
  ids: string[];
  isReliable: boolean;
}

export function resolveContact(
  analysis: Analysis,
  mentions = listRecordMentions(analysis),
): Target {
  const resolution = intersectMentions(analysis, mentions, listMentionedContactIds, 'contact');
  const contactId = getOnlyId(resolution);
  return {
    entity: 'contact',
    contactId,
    dealId: null,
    candidateIds: contactId ? [] : resolution.ids,
  };
}

/** A deal is named by its title, its contact or both. A closed deal is only ever a candidate. */
export function resolveDeal(analysis: Analysis): Target {
  const { deals, dealIdsByContact } = analysis.context.index;
  const listDealIds = ({ matches }: Mention): string[] =>
    uniq(
      matches.flatMap(({ name }) =>
        name.kind === 'deal' ? name.id : (dealIdsByContact.get(name.id) ?? []),
      ),
    );
  const { ids, isReliable } = intersectMentions(
    analysis,
    listRecordMentions(analysis),
    listDealIds,
    'deal',
  );
  const openIds = ids.filter((id) => deals.get(id)?.status === 'open');
  // Of two people named Tom, the one who has a deal is not necessarily the one who is meant.
  const isPersonAmbiguous =
    listMentions(analysis, 'person').some(({ rank }) => rank > RANKS.fragment) &&
    resolveContact(analysis).contactId === null;
  const deal = deals.get(
    getOnlyId({ ids: openIds, isReliable: isReliable && !isPersonAmbiguous }) ?? '',
  );
  return deal
    ? { entity: 'deal', contactId: deal.contactId, dealId: deal.id, candidateIds: [] }
    : {
        entity: 'deal',
        contactId: null,
        dealId: null,
        candidateIds: openIds.length > 0 ? openIds : ids,
      };
}

export function listMentionedContactIds({ matches }: Mention): string[] {
  return uniq(matches.flatMap(({ name }) => name.contactId ?? []));
}

function getOnlyId({ ids, isReliable }: Resolution): string | null {
  return isReliable && ids.length === 1 ? (ids[0] ?? null) : null;
}

/**
 * Narrows the records of the best mention by the other mentions. One that contradicts it makes the
 * result unreliable if it reaches the best mention's rank or the entity's conflict rank.
 */
function intersectMentions(
  analysis: Analysis,
  mentions: Mention[],
  listIds: (mention: Mention) => string[],
  entity: Target['entity'],
): Resolution {
  const [best, ...others] = orderBy(mentions, ['rank'], ['desc']);
  if (!best) {
    return { ids: [], isReliable: false };
  }
  let ids = listIds(best);
  let isReliable = isCertain(analysis, best);
  for (const other of others) {
    const sharedIds = intersection(ids, listIds(other));
    if (sharedIds.length > 0) {
      ids = sharedIds;
    } else if (
      other.rank >= Math.min(best.rank, CONFLICT_RANKS[entity]) ||
      (entity === 'deal' && qualifiesMention(other, best))
    ) {
      ids = union(ids, listIds(other));
      isReliable = false;
    }
  }
  return { ids, isReliable };
}

/** True for the "renewal" of "the Acme renewal". */
function qualifiesMention(qualifier: Mention, mention: Mention): boolean {
  return (
    getGap(qualifier, mention) <= MAX_QUALIFIER_GAP &&
    qualifier.matches.some(({ name, typoCount }) => name.kind === 'deal' && typoCount === 0)
  );
}
