import type { SimpleFaker } from '@faker-js/faker';
import { get } from 'es-toolkit/compat';
import { buildGeocodedPosition } from '@/domain/contacts/position';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { listRecords } from '@/services/database/recordReads';
import { deleteRecords, restoreRecords, updateRecords } from '@/services/database/recordWrites';
import { setManualPosition } from '@/services/database/repositories/contactPositions';
import { updateContact } from '@/services/database/repositories/contacts';
import { closeDeal, moveDealToStage, reopenDeal } from '@/services/database/repositories/deals';
import { assignTag } from '@/services/database/repositories/tags';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { addActivity, addContact, addDeal, buildAddress } from '@dev/testing/testStore';

export interface ActionContext {
  store: WorkspaceStore;
  random: SimpleFaker;
  /** A number that no other action of the simulation receives. */
  serialNumber: number;
}

/** The value that an action saved, and the record as it was before. */
export interface SavedValue {
  entity: EntityName;
  record: EntityRecord<EntityName>;
  field: string;
  value: unknown;
  isCreate?: boolean;
}

type UserAction = (context: ActionContext) => Promise<SavedValue | void>;

const TAG_FIELD_PREFIX = 'tag:';

const TEXT_FIELDS = [
  ['contact', 'firstName'],
  ['contact', 'company'],
  ['deal', 'title'],
  ['activity', 'note'],
  ['tag', 'name'],
  ['stage', 'name'],
] as const;

/** Reads a `SavedValue.field`, which is a property path or the presence of one tag. */
export function readField(record: unknown, field: string): unknown {
  return field.startsWith(TAG_FIELD_PREFIX)
    ? get(record, 'tagIds', [] as string[]).includes(field.slice(TAG_FIELD_PREFIX.length))
    : get(record, field);
}

/** Prefers the oldest records, so that devices often edit the same one. */
async function pickRecord<Name extends EntityName>({ store, random }: ActionContext, entity: Name) {
  const records = await listRecords(store, entity);
  records.sort((first, second) => first.id.localeCompare(second.id));
  return records[Math.floor(random.number.float() ** 3 * records.length)]!;
}

const editText: UserAction = async (context) => {
  const [entity, field] = context.random.helpers.arrayElement(TEXT_FIELDS);
  const record = await pickRecord(context, entity);
  const value = `Text ${context.serialNumber}`;
  await updateRecords(context.store, entity, [record.id], { [field]: value });
  return { entity, record, field, value };
};

const createRecord: UserAction = async (context) => {
  const { store, random, serialNumber } = context;
  const { id: contactId } = await pickRecord(context, 'contact');
  const value = `New ${serialNumber}`;
  const [entity, field, addRecord] = random.helpers.arrayElement([
    ['contact', 'firstName', () => addContact(store, { firstName: value })],
    ['deal', 'title', () => addDeal(store, { contactId, title: value })],
    ['activity', 'note', () => addActivity(store, { contactId, note: value })],
  ] as const);
  return { entity, record: await addRecord(), field, value, isCreate: true };
};

const toggleDeletion: UserAction = async (context) => {
  const entity = context.random.helpers.arrayElement(['contact', 'deal', 'activity'] as const);
  const record = await pickRecord(context, entity);
  await (record.deleted ? restoreRecords : deleteRecords)(context.store, entity, [record.id]);
  return { entity, record, field: 'deleted', value: !record.deleted };
};

const toggleTag: UserAction = async (context) => {
  const entity = context.random.helpers.arrayElement(['contact', 'deal'] as const);
  const record = await pickRecord(context, entity);
  const { id: tagId } = await pickRecord(context, 'tag');
  const isAttached = !record.tagIds.includes(tagId);
  await assignTag(context.store, { entity, ids: [record.id], tagId, isAttached });
  return { entity, record, field: TAG_FIELD_PREFIX + tagId, value: isAttached };
};

const changeAddress: UserAction = async (context) => {
  const record = await pickRecord(context, 'contact');
  const address = buildAddress({ line1: `${context.serialNumber} Main Street` });
  await updateContact(context.store, { id: record.id, changes: { address } });
  return { entity: 'contact', record, field: 'address.line1', value: address.line1 };
};

const dragPin: UserAction = async (context) => {
  const record = await pickRecord(context, 'contact');
  const coordinates = { lat: context.serialNumber / 100, lng: 1 };
  await setManualPosition(context.store, { id: record.id, coordinates });
  return { entity: 'contact', record, field: 'lat', value: coordinates.lat };
};

const geocodeAddress: UserAction = async (context) => {
  const { id, address, geocodeStatus } = await pickRecord(context, 'contact');
  if (address && geocodeStatus === 'pending') {
    const position = buildGeocodedPosition(address, { lat: -1, lng: -1, precision: 'address' });
    await updateRecords(context.store, 'contact', [id], position);
  }
};

const changeDealStatus: UserAction = async (context) => {
  const { id, status } = await pickRecord(context, 'deal');
  const outcome = context.random.helpers.arrayElement([
    { status: 'won' },
    { status: 'lost', lostReason: 'Price' },
  ] as const);
  await (status === 'open'
    ? closeDeal(context.store, { id, outcome })
    : reopenDeal(context.store, id));
};

const moveDeal: UserAction = async (context) => {
  const { id } = await pickRecord(context, 'deal');
  const { id: stageId } = await pickRecord(context, 'stage');
  await moveDealToStage(context.store, { id, stageId });
};

export const WEIGHTED_USER_ACTIONS = [
  { weight: 8, value: editText },
  { weight: 2, value: createRecord },
  { weight: 2, value: toggleDeletion },
  { weight: 3, value: toggleTag },
  { weight: 2, value: changeAddress },
  { weight: 1, value: dragPin },
  { weight: 2, value: geocodeAddress },
  { weight: 1, value: changeDealStatus },
  { weight: 1, value: moveDeal },
];
