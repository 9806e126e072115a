import { act, fireEvent, screen } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';
import Supercluster from 'supercluster';
import * as pinShapeModule from '@/components/map/PinShape';
import * as boardCardModule from '@/components/pipeline/BoardCardContent';
import * as avatarModule from '@/components/ui/Avatar';
import * as databaseModule from '@/services/database/database';
import { storeRecords } from '@/services/database/entityTables';
import * as pinRecordsModule from '@/services/database/repositories/pinRecords';
import { renderApp } from '@dev/testing/renderApp';
import { addContact, addDeal } from '@dev/testing/testStore';

const RECORD_COUNT = 6;
const SETTLE_DURATION_MS = 600;

const renderPin = jest.spyOn(pinShapeModule, 'PinShape');
const renderCard = jest.spyOn(boardCardModule, 'BoardCardContent');
const renderAvatar = jest.spyOn(avatarModule, 'Avatar');
const loadClusterIndex = jest.spyOn(Supercluster.prototype, 'load');
const listContactPins = jest.spyOn(pinRecordsModule, 'listContactPins');
const createDatabase = jest.spyOn(databaseModule, 'createDatabase');

let appDatabase;
let contact;
let deal;

const getRenderedCards = () => uniq(renderCard.mock.calls.map(([props]) => props.deal.title));
const getRenderedRows = () =>
  uniq(renderAvatar.mock.calls.map(([{ name }]) => name).filter((name) => /^Dana/.test(name)));

async function flushRenders() {
  // The second pass renders the queries that the first one has mounted.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

async function resetRenderCounts() {
  await flushRenders();
  await flushRenders();
  jest.clearAllMocks();
}

async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushRenders();
}

async function openTab(name) {
  await pressElement('tab', name);
  await resetRenderCounts();
}

/** Stores `record` as a pull does. */
async function receiveRecord(entity, record) {
  await act(() => storeRecords(appDatabase, entity, [record]));
  await flushRenders();
}

beforeEach(async () => {
  await renderApp({
    async seedRecords(store) {
      for (const index of range(RECORD_COUNT)) {
        const position = { lat: 50 + index / 10, lng: 10 + index / 10, geocodeStatus: 'ok' };
        contact = await addContact(store, { ...position, lastName: `Reyes${index}` });
        deal = await addDeal(store, { contactId: contact.id, title: `Rollout${index}` });
      }
    },
  });
  appDatabase = createDatabase.mock.results.at(-1).value;
  await resetRenderCounts();
});

test.each([
  ['Map', 'Dana Reyes5', 'Company'],
  ['Contacts', /Dana Reyes5/, 'Company'],
  ['Pipeline', /Rollout5/, 'Title'],
])('typing in a form beside %s renders no pin, row or card', async (tab, recordName, field) => {
  await openTab(tab);
  await pressElement('button', recordName);
  await pressElement('button', 'Edit');
  await resetRenderCounts();

  fireEvent.changeText(screen.getByLabelText(field), 'Acme');
  await flushRenders();

  expect([...renderPin.mock.calls, ...getRenderedRows(), ...getRenderedCards()]).toEqual([]);
});

test('selecting a pin renders no other pin', async () => {
  await pressElement('button', 'Dana Reyes5');

  expect(renderPin).toHaveBeenCalledTimes(1);
});

test('selecting a row renders no other row', async () => {
  await openTab('Contacts');

  await pressElement('button', /Dana Reyes5/);

  expect(getRenderedRows()).toEqual(['Dana Reyes5']);
});

test('a synced name renders one pin', async () => {
  await receiveRecord('contact', { ...contact, lastName: 'Silva' });

  expect(renderPin).toHaveBeenCalledTimes(1);
});

test('a synced phone number does not rebuild the cluster index', async () => {
  await receiveRecord('contact', { ...contact, phones: ['+49 30 2594000'] });

  expect(listContactPins).toHaveBeenCalledTimes(1);
  expect(loadClusterIndex).not.toHaveBeenCalled();
});

test('a synced name that reorders the list renders one row', async () => {
  await openTab('Contacts');

  await receiveRecord('contact', { ...contact, lastName: 'Abbott' });

  expect(getRenderedRows()).toEqual(['Dana Abbott']);
});

test('a synced deal renders one card', async () => {
  await openTab('Pipeline');

  await receiveRecord('deal', { ...deal, title: 'Renewal' });

  expect(getRenderedCards()).toEqual(['Renewal']);
});

test('the hidden map reads no pins while changes keep arriving', async () => {
  await openTab('Contacts');

  for (const company of ['Acme', 'Bolt', 'Crane']) {
    await receiveRecord('contact', { ...contact, company });
  }

  expect(listContactPins).not.toHaveBeenCalled();
});
