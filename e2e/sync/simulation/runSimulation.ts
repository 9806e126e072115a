import { SimpleFaker } from '@faker-js/faker';
import { isEqual, union } from 'es-toolkit';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { findOrCreateTag } from '@/services/database/repositories/tags';
import { listRejections } from '@/services/sync/rejections';
import { addActivity, addContact, addDeal, buildAddress } from '@dev/testing/testStore';
import { createMember, createOwner, installSecondDevice, syncInOrder } from '../support/team';
import type { TestDevice } from '../support/TestDevice';
import { findLostEdits } from './oracle';
import { SimulatedUser, type SimulationState } from './SimulatedUser';
import { readField } from './userActions';

const STEP_COUNT = 100;
const CONCURRENT_SYNC_PROBABILITY = 0.03;

type RecordsById = Record<string, EntityRecord<EntityName>>;

export interface SimulationReport {
  editCount: number;
  /** Records that differ between a device and the server. */
  divergences: string[];
  lostEdits: string[];
  ruleViolations: string[];
}

/** Drives three devices against the server at `apiUrl`. `seed` determines their steps. */
export async function runSimulation(apiUrl: string, seed: number): Promise<SimulationReport> {
  const random = new SimpleFaker({ seed });
  const state: SimulationState = { random, edits: [], actionCount: 0 };
  const owner = await createSeededOwner(apiUrl);
  const devices = [owner, await createMember(owner), await createMember(owner)];
  const users = devices.map((device, index) => new SimulatedUser(device, index, state));
  await Promise.all(users.map((user) => user.changeClock()));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.helpers.arrayElement(users).performRandomStep();
    if (random.datatype.boolean(CONCURRENT_SYNC_PROBABILITY)) {
      const onlineUsers = users.filter((user) => user.device.connectivity.isOnline());
      await Promise.all(onlineUsers.map((user) => user.syncDevice()));
    }
  }

  const newDevice = await installSecondDevice(owner);
  await Promise.all(users.map((user) => user.syncDevice()));
  await syncInOrder(...devices, newDevice);
  const serverRecords = await newDevice.readAllRecords();
  const divergences = await Promise.all(
    devices.map((device) => findDivergences(device, serverRecords)),
  );
  const lostRejections = await Promise.all(users.map(findRejectionMismatch));
  const lostEdits = findLostEdits(state.edits, (id, field) => readField(serverRecords[id], field));
  return {
    editCount: state.edits.length,
    divergences: divergences.flat(),
    lostEdits: [...lostEdits, ...lostRejections.flat()],
    ruleViolations: Object.values(serverRecords)
      .filter(violatesRule)
      .map((record) => JSON.stringify(record)),
  };
}

async function createSeededOwner(apiUrl: string) {
  const owner = await createOwner(apiUrl);
  const { id: contactId } = await addContact(owner.store, { address: buildAddress() });
  await addDeal(owner.store, { contactId });
  await addActivity(owner.store, { contactId });
  await findOrCreateTag(owner.store, 'Key account');
  await findOrCreateTag(owner.store, 'Logistics');
  await owner.syncWorkspace();
  return owner;
}

async function findDivergences(device: TestDevice, serverRecords: RecordsById) {
  const deviceRecords = await device.readAllRecords();
  return union(Object.keys(deviceRecords), Object.keys(serverRecords))
    .filter((id) => !isEqual(deviceRecords[id], serverRecords[id]))
    .map((id) => JSON.stringify({ device: deviceRecords[id], server: serverRecords[id] }));
}

/** Exactly the forbidden edits must be rejected, each with its text. */
async function findRejectionMismatch({ device, forbiddenValues }: SimulatedUser) {
  const payloads = (await listRejections(device.store)).map((rejection) => rejection.payload);
  const expectedPayloads = forbiddenValues.map((name) => ({ name }));
  return isEqual(payloads, expectedPayloads)
    ? []
    : [JSON.stringify({ payloads, expectedPayloads })];
}

function violatesRule(record: EntityRecord<EntityName>): boolean {
  if ('probability' in record) {
    const expectedProbability = { open: record.probability, won: 100, lost: 0 }[record.status];
    const isOpen = record.status === 'open';
    return record.probability !== expectedProbability || isOpen !== (record.closedAt === null);
  }
  if ('geocodeStatus' in record && record.geocodeStatus === 'ok') {
    return !isEqual(record.positionAddress, record.address);
  }
  return false;
}
