import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useExternalLinks } from './useExternalLinks';

const LOCATION_QUERY_KEY = ['userLocation'];
const REFRESH_INTERVAL_MS = 60_000;

/** The user's position, if permission was granted earlier. Never shows a prompt. */
export function useUserLocation(): Coordinates | null {
  const { location } = useAdapters();
  const query = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: async () => ((await location.isAvailable()) ? location.getCurrentCoordinates() : null),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return query.data ?? null;
}

/** Asks for permission and reads the position. After a denial, it explains and yields null. */
export function useLocateUser(): UseMutationResult<Coordinates | null, Error, void> {
  const { t } = useI18n();
  const { location } = useAdapters();
  const { openSystemSettings } = useExternalLinks();
  const requestConfirmation = useConfirmation();
  const queryClient = useQueryClient();

  async function locateUser(): Promise<Coordinates | null> {
    if (await location.requestPermission()) {
      return location.getCurrentCoordinates();
    }
    const isConfirmed = await requestConfirmation({
      title: t('map.location.deniedTitle'),
      message: t('map.location.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await openSystemSettings();
    }
    return null;
  }

  return useMutation({
    mutationFn: locateUser,
    onSuccess: (coordinates) => queryClient.setQueryData(LOCATION_QUERY_KEY, coordinates),
    onError: () => showErrorToast(t('map.location.unavailable')),
  });
}
