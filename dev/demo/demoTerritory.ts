import { faker } from '@faker-js/faker/locale/en';
import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { RECORD_COLORS } from '@/constants/colors';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { en } from '@/i18n/locales/en';
import type { Database } from '@/services/database/database';
import { createRecords } from '@/services/database/recordWrites';
import { buildContactFields } from '@/services/database/repositories/contacts';
import { listStages } from '@/services/database/repositories/stages';
import { createSoloWorkspace } from '@/services/database/repositories/workspaces';
import { runTransaction, type WorkspaceStore } from '@/services/database/workspaceStore';
import { buildDemoActivity } from './demoActivities';
import { buildDemoContact } from './demoContacts';
import { buildDemoDeal } from './demoDeals';
import { buildDemoRoutes } from './demoRoutes';
import { buildRegularVisits } from './demoVisits';

export interface TerritoryOptions {
  contactCount: number;
  dealCount: number;
  activityCount: number;
  seed?: number;
  ownerIds?: string[];
}

export const DEMO_TERRITORY: TerritoryOptions = {
  contactCount: 248,
  dealCount: 60,
  activityCount: 503,
};

/** Deals precede their activities, so that some of them are idle. */
const DEAL_AGE_DAYS = 60;

const DEMO_TAGS = [
  { name: 'Key account', color: RECORD_COLORS.green },
  { name: 'Logistics', color: RECORD_COLORS.blue },
  { name: 'Retail', color: RECORD_COLORS.violet },
  { name: 'Referral', color: RECORD_COLORS.pink },
];

export async function createDemoWorkspace(
  database: Database,
  options = DEMO_TERRITORY,
): Promise<WorkspaceStore> {
  const store = await createSoloWorkspace(database, {
    name: 'Bay Area',
    currency: 'USD',
    stages: buildDefaultStages((key) => en.common.defaultStages[key]),
  });
  await addDemoTerritory(store, options);
  return store;
}

/** Fills a workspace with generated customers around the San Francisco Bay. */
export function addDemoTerritory(store: WorkspaceStore, options = DEMO_TERRITORY): Promise<void> {
  const { seed = 1, ownerIds = [store.userId] } = options;
  faker.seed(seed);
  return runTransaction(store, async (transaction) => {
    const stages = await listStages(transaction);
    const tagIds = (await createRecords(transaction, 'tag', DEMO_TAGS)).map((tag) => tag.id);
    const contacts = await createRecords(
      transaction,
      'contact',
      range(options.contactCount).map((index) =>
        buildContactFields(store, {
          ...buildDemoContact(faker, index, tagIds),
          ownerId: faker.helpers.arrayElement(ownerIds),
        }),
      ),
    );
    const deals = await createRecords(
      { ...transaction, getDeviceTime: () => subDays(new Date(), DEAL_AGE_DAYS).getTime() },
      'deal',
      range(options.dealCount).map(() => buildDemoDeal(faker, contacts, stages)),
    );
    const visits = buildRegularVisits(contacts).slice(0, options.activityCount);
    const otherActivities = range(options.activityCount - visits.length).map(() =>
      buildDemoActivity(faker, contacts, deals),
    );
    await createRecords(transaction, 'activity', [...otherActivities, ...visits]);
    await createRecords(transaction, 'route', buildDemoRoutes(store.userId, contacts));
  });
}
