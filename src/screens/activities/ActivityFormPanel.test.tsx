import { act, fireEvent, screen } from '@testing-library/react-native';
import * as databaseModule from '@/services/database/database';
import { listTimeline } from '@/services/database/repositories/activityList';
import { deleteContacts } from '@/services/database/repositories/contacts';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { renderApp } from '@dev/testing/renderApp';
import { addContact } from '@dev/testing/testStore';

const NOTE = 'Toured the depot';

const createDatabase = jest.spyOn(databaseModule, 'createDatabase');

let store: WorkspaceStore;
let contactId: string;
let otherContactId: string;

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

describe('after the contact of an open form is deleted', () => {
  beforeEach(async () => {
    store = await renderApp({
      async seedRecords(seedStore) {
        contactId = (await addContact(seedStore)).id;
        otherContactId = (await addContact(seedStore, { firstName: 'Luis' })).id;
      },
    });
    fireEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
    await pressButton(/Dana Reyes/);
    await pressButton('Log activity');
    fireEvent.changeText(await screen.findByPlaceholderText(/Add details/), NOTE);
    // Only the app's own `Database` notifies its queries.
    const database = createDatabase.mock.results.at(-1)!.value;
    await act(() => deleteContacts({ ...store, database }, [contactId]));
    await screen.findByText(/Restore it or choose another one/);
  });

  test('Save keeps the form and its input', async () => {
    await pressButton('Save');

    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('the activity is saved for the restored contact', async () => {
    await pressButton('Restore');
    await pressButton('Save');

    expect(await listTimeline(store, { contactId }, 1)).toMatchObject([{ note: NOTE }]);
  });

  test('the activity is saved for another contact', async () => {
    await pressButton('Contact');
    await pressButton(/Luis Reyes/);
    await pressButton('Save');

    const activities = await listTimeline(store, { contactId: otherContactId }, 1);
    expect(activities).toMatchObject([{ note: NOTE }]);
  });
});
