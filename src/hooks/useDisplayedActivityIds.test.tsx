import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { createTestStore } from '@dev/testing/testStore';
import { useDisplayedActivityIds } from './useDisplayedActivityIds';
import { usePhotos } from './usePhotos';

let mockStore: WorkspaceStore;

jest.mock('@/context/ServicesContext', () => ({ useAdapters: () => ({}) }));
jest.mock('@/context/WorkspaceContext', () => ({
  useWorkspace: () => ({ isSolo: false }),
  useWorkspaceStore: () => mockStore,
}));

async function renderPhotos(initialActivityId: string) {
  mockStore = await createTestStore();
  const queryClient = new QueryClient();
  const { result, rerender } = renderHook(
    (activityId: string) => ({ ids: useDisplayedActivityIds(), photos: usePhotos(activityId) }),
    {
      initialProps: initialActivityId,
      wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
    },
  );

  async function listDisplayedIds() {
    await waitFor(() => expect(result.current.photos.isSuccess).toBe(true));
    return result.current.ids.getState();
  }

  return { listDisplayedIds, rerender };
}

test('lists an activity whose photos are displayed', async () => {
  const { listDisplayedIds } = await renderPhotos('visit-1');

  expect(await listDisplayedIds()).toEqual(['visit-1']);
});

test('drops an activity whose photos are no longer displayed', async () => {
  const { listDisplayedIds, rerender } = await renderPhotos('visit-1');

  rerender('visit-2');

  expect(await listDisplayedIds()).toEqual(['visit-2']);
});
