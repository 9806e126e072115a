import { invariant, omit, pick } from 'es-toolkit';
import { useSetMapState } from '@/context/MapStateContext';
import type { Command } from '@/domain/assistant/command';
import type { ResultLink } from '@/domain/assistant/conversation';
import { closeDeal, moveDealToStage } from '@/services/database/repositories/deals';
import { useCreateActivity } from './useActivities';
import { useCreateContact } from './useContacts';
import { useCreateDeal } from './useDeals';
import { usePlanRoute } from './useRoutePlanning';
import { useStoreMutation } from './useStoreMutation';
import { useAssignTag, useFindOrCreateTag } from './useTags';

/** Runs a command without open questions. Resolves to null when a route would have no stop. */
export function useRunCommand(): (command: Command) => Promise<ResultLink | null> {
  const createActivity = useCreateActivity().mutateAsync;
  const createContact = useCreateContact().mutateAsync;
  const createDeal = useCreateDeal().mutateAsync;
  const moveDeal = useStoreMutation(moveDealToStage).mutateAsync;
  const setDealOutcome = useStoreMutation(closeDeal).mutateAsync;
  const findOrCreateTag = useFindOrCreateTag().mutateAsync;
  const assignTag = useAssignTag().mutateAsync;
  const planRoute = usePlanRoute().mutateAsync;
  const setMapState = useSetMapState();

  return async (command) => {
    switch (command.intent) {
      case 'logActivity':
      case 'addFollowUp': {
        const contactId = getRequired(command, 'contactId');
        const type = getRequired(command, 'activityType');
        await createActivity({
          contactId,
          type,
          ...pick(command, ['dealId', 'at', 'note', 'followUpDue']),
        });
        return { entity: 'contact', id: contactId };
      }
      case 'moveDeal': {
        const id = getRequired(command, 'dealId');
        await moveDeal({ id, stageId: getRequired(command, 'stageId') });
        return { entity: 'deal', id };
      }
      case 'closeDeal': {
        const id = getRequired(command, 'dealId');
        await setDealOutcome({
          id,
          outcome: { status: getRequired(command, 'status'), lostReason: command.lostReason },
        });
        return { entity: 'deal', id };
      }
      case 'addTag': {
        const { entity } = command;
        const id = getRequired(command, `${entity}Id`);
        const tag = await findOrCreateTag(getRequired(command, 'tagName'));
        await assignTag({ entity, ids: [id], tagId: tag.id, isAttached: true });
        return { entity, id };
      }
      case 'createContact':
        return { entity: 'contact', id: (await createContact(omit(command, ['intent']))).id };
      case 'createDeal': {
        const { id } = await createDeal({
          ...pick(command, ['value', 'currency', 'expectedClose']),
          contactId: getRequired(command, 'contactId'),
          title: getRequired(command, 'title'),
          stageId: command.stageId ?? undefined,
        });
        return { entity: 'deal', id };
      }
      case 'planRoute': {
        const contactIds = command.contactIds.length > 0 ? command.contactIds : undefined;
        const id = await planRoute({ date: getRequired(command, 'date'), contactIds });
        return id === null ? null : { entity: 'route', id };
      }
      case 'filterMap':
        setMapState({ filter: omit(command, ['intent', 'clearsFilter']) });
        return { entity: 'map' };
    }
  };
}

function getRequired<Values, Key extends keyof Values & string>(
  command: Values,
  field: Key,
): NonNullable<Values[Key]> {
  const value = command[field];
  invariant(value !== null && value !== undefined, `command.${field} must be set, got ${value}`);
  return value;
}
