import { EMPTY_FILTER } from '@/domain/filters/recordFilter';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { deleteContacts } from './contacts';
import { listContactPins, listDealPins } from './pinRecords';
import { listStages } from './stages';

let store;
let stageIds;

beforeEach(async () => {
  store = await createTestStore();
  stageIds = (await listStages(store)).map((stage) => stage.id);
});

async function addCustomer(name, { contact = {}, deal = {} } = {}) {
  const { id: contactId } = await addContact(store, {
    firstName: name,
    lastName: '',
    lat: 52.5,
    lng: 13.4,
    ...contact,
  });
  const { id: dealId } = await addDeal(store, { contactId, title: name, ...deal });
  return { contactId, dealId };
}

describe.each([
  ['contacts', listContactPins],
  ['deals', listDealPins],
])('the %s layer', (_layer, listPins) => {
  const listLabels = async (filter) =>
    (await listPins(store, { ...EMPTY_FILTER, ...filter })).map((pin) => pin.label).sort();

  test('omits a contact without coordinates', async () => {
    await addCustomer('Placed');
    await addCustomer('Unplaced', { contact: { lat: null, lng: null } });

    expect(await listLabels({})).toEqual(['Placed']);
  });

  test('omits a deleted contact', async () => {
    await addCustomer('Active');
    await deleteContacts(store, [(await addCustomer('Deleted')).contactId]);

    expect(await listLabels({})).toEqual(['Active']);
  });

  test('matches a tag on the contact or on the deal', async () => {
    await addCustomer('Contact tag', { contact: { tagIds: ['retail'] } });
    await addCustomer('Deal tag', { deal: { tagIds: ['urgent'] } });
    await addCustomer('Other tag', { contact: { tagIds: ['other'] } });

    expect(await listLabels({ tagIds: ['retail', 'urgent'] })).toEqual(['Contact tag', 'Deal tag']);
  });

  test('filters by stage', async () => {
    await addCustomer('Lead');
    await addCustomer('Qualified', { deal: { stageId: stageIds[1] } });

    expect(await listLabels({ stageIds: [stageIds[1]] })).toEqual(['Qualified']);
  });

  test('a closed deal matches no stage', async () => {
    await addCustomer('Won', { deal: { status: 'won' } });

    expect(await listLabels({ stageIds })).toEqual([]);
  });

  test('the value range includes its bounds', async () => {
    for (const value of [99.99, 100, 200, 200.01]) {
      await addCustomer(String(value), { deal: { value } });
    }

    expect(await listLabels({ valueRange: { currency: 'EUR', min: 100, max: 200 } })).toEqual([
      '100',
      '200',
    ]);
  });

  test('the value range matches only its currency', async () => {
    await addCustomer('Euros');
    await addCustomer('Dollars', { deal: { currency: 'USD' } });

    expect(await listLabels({ valueRange: { currency: 'USD', min: 1, max: null } })).toEqual([
      'Dollars',
    ]);
  });

  test('one deal must meet both the stage and the value range', async () => {
    const { contactId } = await addCustomer('Small lead', { deal: { value: 10 } });
    await addDeal(store, { contactId, stageId: stageIds[1], value: 5000 });
    const valueRange = { currency: 'EUR', min: 1000, max: null };

    expect(await listLabels({ stageIds: [stageIds[0]], valueRange })).toEqual([]);
  });

  test('filters by owner', async () => {
    await addCustomer('Mine');
    await addCustomer('Theirs', { contact: { ownerId: 'luis' }, deal: { ownerId: 'luis' } });

    expect(await listLabels({ ownerIds: ['luis'] })).toEqual(['Theirs']);
  });

  test('a completed follow-up is not open', async () => {
    const followUpDue = '2027-01-12';
    await addActivity(store, { ...(await addCustomer('Open')), followUpDue });
    await addActivity(store, { ...(await addCustomer('Done')), followUpDue, followUpDone: true });

    expect(await listLabels({ hasOpenFollowUp: true })).toEqual(['Open']);
  });
});

test('a contact pin has the stage of the most advanced open deal', async () => {
  const { contactId } = await addCustomer('Acme', { deal: { stageId: stageIds[2] } });
  await addDeal(store, { contactId });

  expect(await listContactPins(store, EMPTY_FILTER)).toMatchObject([{ stageId: stageIds[2] }]);
});
