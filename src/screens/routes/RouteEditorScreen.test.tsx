import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { members } from '@/services/database/schema/workspaces';
import { renderApp } from '@dev/testing/renderApp';
import { addRoute, buildRoadPoint } from '@dev/testing/testRoutes';

// Reanimated follows the scroll offset by the native view's tag, which the mocked ScrollView lacks.
beforeEach(() => {
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
});

async function openRouteOffline(fields) {
  await renderApp({ seedRecords: (store) => addRoute(store, [9, 1], fields) });
  fireEvent.press(screen.getByRole('tab', { name: 'Routes' }));
  fireEvent.press(await screen.findByText('2 stops'));
  await screen.findByText(/^Route unavailable offline/);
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
