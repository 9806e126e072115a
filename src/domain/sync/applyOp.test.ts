import { addContact, addDeal, buildAddress, createTestStore } from '@dev/testing/testStore';
import type { Contact } from '../contacts/contact';
import {
  buildGeocodedPosition,
  buildInitialPosition,
  buildManualPosition,
} from '../contacts/position';
import { applyOp, applyOps } from './applyOp';
import { buildCreatePayload, type SyncOp } from './syncOp';

const address = buildAddress();
const otherAddress = buildAddress({ city: 'Hamburg' });
const manualPosition = buildManualPosition(address, { lat: 1, lng: 2 });
const geocodedPosition = buildGeocodedPosition(address, { lat: 52, lng: 13, precision: 'address' });

let contact: Contact;

beforeEach(async () => {
  contact = await addContact(await createTestStore(), { address, tagIds: ['kept', 'removed'] });
});

function buildOp(payload: object, op: SyncOp['op'] = 'upsert'): SyncOp {
  const { id: entityId, workspaceId, updatedBy: userId, updatedAt: createdAt } = contact;
  const identity = { id: 'op', workspaceId, userId, entityId };
  return { ...identity, entity: 'contact', op, payload: { ...payload }, createdAt, attempts: 0 };
}

test('changes only the fields in the payload', () => {
  expect(applyOp(contact, buildOp({ company: 'Acme' }))).toEqual({ ...contact, company: 'Acme' });
});

test('adds and removes single tags', () => {
  const op = buildOp({ addedTagIds: ['added'], removedTagIds: ['removed'] });

  expect(applyOp(contact, op)).toEqual({ ...contact, tagIds: ['kept', 'added'] });
});

test('keeps the later updatedAt of the record', () => {
  const updatedAt = '2999-01-01T00:00:00.000Z';

  expect(applyOp({ ...contact, updatedAt }, buildOp({}))).toMatchObject({ updatedAt });
});

test('keeps a record deleted after an edit', () => {
  const ops = [buildOp({}, 'delete'), buildOp({ company: 'Acme' })];

  expect(applyOps(contact, ops)).toMatchObject({ deleted: true });
});

test('clears deletedAt on a restore', () => {
  expect(applyOps(contact, [buildOp({}, 'delete'), buildOp({ deleted: false })])).toEqual(contact);
});

test('rebuilds a missing record from its create', () => {
  expect(applyOps(undefined, [buildOp(buildCreatePayload(contact))])).toEqual(contact);
});

test('builds no record from an edit alone', () => {
  expect(applyOps(undefined, [buildOp({ company: 'Acme' })])).toBeUndefined();
});

test('keeps probability 100 on a won deal', async () => {
  const deal = await addDeal(await createTestStore(), { status: 'won', probability: 100 });

  expect(applyOp(deal, buildOp({ probability: 40 }))).toMatchObject({ probability: 100 });
});

test('applies a geocoder result for the current address', () => {
  expect(applyOp(contact, buildOp(geocodedPosition))).toMatchObject(geocodedPosition);
});

test('ignores a geocoder result for another address', () => {
  const movedContact = { ...contact, address: otherAddress };

  expect(applyOp(movedContact, buildOp(geocodedPosition))).toEqual(movedContact);
});

test.each([
  ['a geocoder result', geocodedPosition],
  ['a new address', { address: otherAddress, ...buildInitialPosition(otherAddress) }],
])('keeps a manual position after %s', (_description, payload) => {
  expect(applyOp({ ...contact, ...manualPosition }, buildOp(payload))).toMatchObject(
    manualPosition,
  );
});
