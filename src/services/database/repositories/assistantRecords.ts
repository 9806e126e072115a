import { isPlanned } from '@/domain/activities/activity';
import type { VisitRoutePreview } from '@/domain/assistant/conversation';
import {
  createRecordIndex,
  indexContact,
  indexDeal,
  type RecordIndex,
} from '@/domain/assistant/names/recordIndex';
import type { LocalDate } from '@/domain/dates';
import { readRecordBatches } from '../recordBatches';
import type { WorkspaceStore } from '../workspaceStore';
import { listOwnRoutePlans } from './routePlans';
import { listVisits } from './routeVisits';
import { listStages } from './stages';
import { listTags } from './tags';

/** Indexes one batch per query, so the interface handles input while the next batch is read. */
export async function loadRecordIndex(store: WorkspaceStore): Promise<RecordIndex> {
  const index = createRecordIndex(await listStages(store), await listTags(store));
  await readRecordBatches(store, 'contact', (contacts) => {
    for (const { id, firstName, lastName, company } of contacts) {
      indexContact(index, { id, firstName, lastName, company });
    }
  });
  await readRecordBatches(store, 'deal', (deals) => {
    for (const { id, contactId, title, stageId, status } of deals) {
      indexDeal(index, { id, contactId, title, stageId, status });
    }
  });
  return index;
}

/** Describes what `planRouteForVisits` would do. */
export async function previewVisitRoute(
  store: WorkspaceStore,
  date: LocalDate,
): Promise<VisitRoutePreview> {
  const visits = await listVisits(store, {
    ownerId: store.userId,
    firstDate: date,
    lastDate: date,
  });
  const plans = await listOwnRoutePlans(store, date);
  return {
    visits: visits.filter((visit) => isPlanned(visit, store.getDeviceTime())),
    extendsRoute: plans.some(({ status }) => status === 'planned'),
  };
}
