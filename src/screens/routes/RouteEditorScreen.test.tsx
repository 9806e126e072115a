import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { updateStop } from '@/domain/routes/stopEdits';
import { listRecords } from '@/services/database/recordReads';
import { updateRoute } from '@/services/database/repositories/routes';
import { members } from '@/services/database/schema/workspaces';
import { renderApp } from '@dev/testing/renderApp';
import { addRoute, buildRoadPoint } from '@dev/testing/testRoutes';

// Reanimated follows the scroll offset by the native view's tag, which the mocked ScrollView lacks.
beforeEach(() => {
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
});

async function openRouteOffline(fields) {
  const store = await renderApp({
    seedRecords: (seedStore) => addRoute(seedStore, [9, 1], fields),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Routes' }));
  fireEvent.press(await screen.findByText('2 stops'));
  await screen.findByText(/^Route unavailable offline/);
  return store;
}

test('offline, an arranged order is kept and drawn with straight lines', async () => {
  await openRouteOffline({ orderSource: 'manual' });

  const { coordinates } = screen.getByTestId('native-polyline').props;

  expect(coordinates.map((point) => point.longitude)).toEqual(
    [0, 9, 1].map((kilometer) => buildRoadPoint(kilometer).lng),
  );
});

test('a teammate’s route is read-only', async () => {
  await renderApp({
    seedRecords: async (store) => {
      const joinedAt = new Date().toISOString();
      const { workspaceId } = store;
      await store.database.orm.insert(members).values({
        workspaceId,
        userId: 'teammate',
        name: 'Luis Ortega',
        email: 'luis@example.com',
        role: 'member',
        joinedAt,
      });
      await addRoute(store, [9, 1], { ownerId: 'teammate' });
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Routes' }));
  fireEvent.press(await screen.findByText('Whole team'));

  fireEvent.press(await screen.findByText('2 stops'));

  await screen.findByText('Only Luis Ortega can change this route.');
  expect(screen.queryByRole('button', { name: /Optimize order|Start route|Add stop/ })).toBeNull();
});

test('undoing a skip keeps a later change to another stop', async () => {
  const store = await openRouteOffline({ startedAt: new Date().toISOString() });
  fireEvent.press(screen.getByText(/^Next stop/));
  fireEvent.press(await screen.findByText('Skip this stop'));
  const undoButton = await screen.findByText('Undo');
  const [{ id, stops }] = await listRecords(store, 'route');
  await act(() =>
    updateRoute(store, {
      id,
      edit: (plan) => updateStop(plan, stops[1].contactId, { dwellMinutes: 90 }),
    }),
  );

  fireEvent.press(undoButton);

  await screen.findByText(/^Next stop · 1 of 2/);
  expect(await listRecords(store, 'route')).toMatchObject([
    { stops: [{ status: 'pending' }, { dwellMinutes: 90 }] },
  ]);
});
