import type { Activity, ActivityFields } from '@/domain/activities/activity';
import type { Address } from '@/domain/contacts/address';
import type { Contact, ContactFields } from '@/domain/contacts/contact';
import type { Deal, DealFields } from '@/domain/deals/deal';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { en } from '@/i18n/locales/en';
import type { Database } from '@/services/database/database';
import { openDatabase } from '@/services/database/openDatabase';
import { createRecord } from '@/services/database/recordWrites';
import { createContact } from '@/services/database/repositories/contacts';
import { listStages } from '@/services/database/repositories/stages';
import { createSoloWorkspace } from '@/services/database/repositories/workspaces';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { openMemoryConnection } from '../fakes/nodeSqlite';

/** Creates a solo workspace with the default stages, in `database` or a new in-memory one. */
export async function createTestStore(database?: Database): Promise<WorkspaceStore> {
  return createSoloWorkspace(database ?? (await openDatabase(openMemoryConnection())), {
    name: 'Test workspace',
    currency: 'EUR',
    stages: buildDefaultStages((key) => en.common.defaultStages[key]),
  });
}

export function buildAddress(fields: Partial<Address> = {}): Address {
  return {
    line1: 'Lindenstraße 14',
    line2: null,
    city: 'Berlin',
    postalCode: '10969',
    region: null,
    countryCode: 'DE',
    ...fields,
  };
}

export function addContact(
  store: WorkspaceStore,
  fields: Partial<ContactFields> = {},
): Promise<Contact> {
  return createContact(store, {
    firstName: 'Dana',
    lastName: 'Reyes',
    company: null,
    address: null,
    phones: [],
    emails: [],
    ...fields,
  });
}

export async function addDeal(
  store: WorkspaceStore,
  fields: Partial<DealFields> = {},
): Promise<Deal> {
  const [firstStage] = await listStages(store);
  return createRecord(store, 'deal', {
    contactId: fields.contactId ?? (await addContact(store)).id,
    title: 'Fleet tracking rollout',
    value: 1000,
    currency: 'EUR',
    stageId: firstStage?.id ?? '',
    probability: 10,
    probabilityEdited: false,
    expectedClose: null,
    status: 'open',
    closedAt: null,
    lostReason: null,
    tagIds: [],
    ownerId: store.userId,
    ...fields,
  });
}

export async function addActivity(
  store: WorkspaceStore,
  fields: Partial<ActivityFields> = {},
): Promise<Activity> {
  return createRecord(store, 'activity', {
    contactId: fields.contactId ?? (await addContact(store)).id,
    dealId: null,
    type: 'call',
    at: new Date(store.getDeviceTime()).toISOString(),
    note: '',
    followUpDue: null,
    followUpDone: false,
    authorId: store.userId,
    ...fields,
  });
}
