import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseLocalDate } from '@/domain/dates';
import { renderApp } from '@dev/testing/renderApp';
import { ROUTE_DATE } from '@dev/testing/testRoutes';
import { addDeal } from '@dev/testing/testStore';
import { addRegularContact, addVisit } from '@dev/testing/testVisits';

const MINUTE_MS = 60_000;

test('the Visit due filter shows a deal whose contact becomes due at midnight', async () => {
  jest.setSystemTime(parseLocalDate(ROUTE_DATE, '23:59'));
  await renderApp({
    async seedRecords(store) {
      const { id: contactId } = await addRegularContact(store);
      await addVisit(store, contactId, -13);
      await addDeal(store, { contactId, title: 'Scanners' });
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Pipeline' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Filters' }));
  fireEvent(await screen.findByRole('switch', { name: 'Visit due' }), 'valueChange', true);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await screen.findByText('Nothing matches your search');

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('Scanners')).toBeOnTheScreen();
});
