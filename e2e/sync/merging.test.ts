import { buildGeocodedPosition } from '@/domain/contacts/position';
import { getCorrectedTime } from '@/services/database/commitChanges';
import { deleteRecords, restoreRecords, updateRecords } from '@/services/database/recordWrites';
import { setManualPosition } from '@/services/database/repositories/contactPositions';
import { closeDeal, findDeal } from '@/services/database/repositories/deals';
import { listStages } from '@/services/database/repositories/stages';
import { findOrCreateTag } from '@/services/database/repositories/tags';
import { addDeal, buildAddress } from '@dev/testing/testStore';
import {
  delayResponseUntil,
  dropRequest,
  interceptRequestAt,
  recordRequests,
} from './support/interceptors';
import { waitUntil } from './support/polling';
import { createTeam, editContact, syncInOrder } from './support/team';

const address = buildAddress();
const geocodedPosition = buildGeocodedPosition(address, {
  lat: 52.5,
  lng: 13.4,
  precision: 'address',
});

describe('fields', () => {
  test('sends only the changed fields of an edit', async () => {
    const { owner, contactId } = await createTeam();
    const requests = recordRequests(owner);

    await editContact(owner, contactId, { firstName: 'Dana', company: 'Harbor Tools' });
    await owner.syncWorkspace();

    expect(requests[0]?.ops[0]?.payload).toEqual({ company: 'Harbor Tools' });
  });

  test('keeps concurrent edits of different fields', async () => {
    const { owner, member, contactId } = await createTeam();

    await editContact(owner, contactId, { company: 'Harbor Tools' });
    await editContact(member, contactId, { phones: ['555 0100'] });
    await syncInOrder(owner, member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({
      company: 'Harbor Tools',
      phones: ['555 0100'],
    });
    expect(await member.readAllRecords()).toEqual(await owner.readAllRecords());
  });

  test('keeps the later edit of a field when the earlier one arrives last', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'Earlier' });
    const earlierTime = await getCorrectedTime(owner.store);
    await waitUntil(async () => (await getCorrectedTime(member.store)) > earlierTime);

    await editContact(member, contactId, { company: 'Later' });
    await syncInOrder(member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Later' });
  });

  test('keeps the tags that two devices add concurrently', async () => {
    const { owner, member, contactId } = await createTeam();
    const ownerTag = await findOrCreateTag(owner.store, 'Key account');
    const memberTag = await findOrCreateTag(member.store, 'Logistics');

    await editContact(owner, contactId, { tagIds: [ownerTag.id] });
    await editContact(member, contactId, { tagIds: [memberTag.id] });
    await syncInOrder(owner, member);

    expect((await member.readRecord('contact', contactId))?.tagIds).toEqual([
      ownerTag.id,
      memberTag.id,
    ]);
  });

  test('reapplies an edit made during a request over the pulled record', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'Harbor Tools' });
    await owner.syncWorkspace();
    member.interceptSync = delayResponseUntil(async () => {
      await editContact(member, contactId, { firstName: 'Daniela' });
      member.interceptSync = dropRequest;
    });

    await member.attemptSync();

    expect(await member.readRecord('contact', contactId)).toMatchObject({
      firstName: 'Daniela',
      company: 'Harbor Tools',
    });
  });

  test('publishes no change when the server returns a pushed record as it was sent', async () => {
    const { owner, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'Harbor Tools' });
    const changedTopics: string[] = [];
    owner.database.subscribe((topics) => changedTopics.push(...topics));

    await owner.syncWorkspace();

    expect(changedTopics).toEqual(['syncOp']);
  });

  test('ignores a response that a later response has overtaken', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(owner, contactId, { company: 'First' });
    await owner.syncWorkspace();
    const overtakeResponse = delayResponseUntil(async () => {
      await editContact(owner, contactId, { company: 'Second' });
      await syncInOrder(owner, member);
      member.interceptSync = dropRequest;
    });
    member.interceptSync = interceptRequestAt(0, overtakeResponse);

    await member.attemptSync();

    expect(await member.readRecord('contact', contactId)).toMatchObject({ company: 'Second' });
  });
});

describe('deletes', () => {
  test('deletes a synced record on every device', async () => {
    const { owner, member, contactId } = await createTeam();

    await deleteRecords(owner.store, 'contact', [contactId]);
    await syncInOrder(owner, member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({ deleted: true });
    expect(await member.readRecord('contact', contactId)).toMatchObject({ deleted: true });
  });

  test('keeps a record deleted after a later edit', async () => {
    const { owner, member, contactId } = await createTeam();

    await deleteRecords(owner.store, 'contact', [contactId]);
    await editContact(member, contactId, { company: 'Harbor Tools' });
    await syncInOrder(owner, member);

    expect(await member.readRecord('contact', contactId)).toMatchObject({
      deleted: true,
      company: 'Harbor Tools',
    });
  });

  test('restores a contact with the deal that was saved for it while it was deleted', async () => {
    const { owner, member, contactId } = await createTeam();
    await deleteRecords(owner.store, 'contact', [contactId]);
    const deal = await addDeal(member.store, { contactId });
    await syncInOrder(owner, member, owner);

    await restoreRecords(owner.store, 'contact', [contactId]);
    await syncInOrder(owner, member);

    expect(await findDeal(member.store, deal.id)).toEqual(deal);
    expect(await findDeal(owner.store, deal.id)).toEqual(deal);
  });

  test('moves a deal that was saved in a deleted stage to the first stage', async () => {
    const { owner, member, contactId } = await createTeam();
    const [firstStage, secondStage] = await listStages(owner.store);

    await deleteRecords(owner.store, 'stage', [secondStage!.id]);
    const deal = await addDeal(member.store, { contactId, stageId: secondStage!.id });
    await syncInOrder(owner, member);

    expect(await member.readRecord('deal', deal.id)).toMatchObject({ stageId: firstStage!.id });
  });
});

describe('invariants', () => {
  test('keeps probability 100 on a won deal after a later probability edit', async () => {
    const { owner, member, contactId } = await createTeam();
    const { id } = await addDeal(owner.store, { contactId });
    await syncInOrder(owner, member);

    await closeDeal(owner.store, { id, outcome: { status: 'won' } });
    await owner.syncWorkspace();
    await updateRecords(member.store, 'deal', [id], { probability: 40 });
    await member.syncWorkspace();

    expect(await member.readRecord('deal', id)).toMatchObject({ status: 'won', probability: 100 });
  });

  test('drops coordinates that were geocoded for a replaced address', async () => {
    const { owner, member, contactId } = await createTeam({ address });

    await editContact(owner, contactId, { address: buildAddress({ city: 'Hamburg' }) });
    await editContact(member, contactId, geocodedPosition);
    await syncInOrder(owner, member);

    expect(await member.readRecord('contact', contactId)).toMatchObject({
      geocodeStatus: 'pending',
      lat: null,
    });
  });

  test('keeps a manual position after a later geocoder result', async () => {
    const { owner, member, contactId } = await createTeam({ address });

    await setManualPosition(owner.store, { id: contactId, coordinates: { lat: 1, lng: 2 } });
    await editContact(member, contactId, geocodedPosition);
    await syncInOrder(owner, member);

    expect(await member.readRecord('contact', contactId)).toMatchObject({
      geocodeStatus: 'manual',
      lat: 1,
    });
  });
});
