import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import {
  type ImportCandidate,
  type LinksByDeviceContactId,
  listImportCandidates,
} from '@/domain/deviceContacts/importCandidates';
import {
  getLinkedGeocodeProgress,
  getLinksByDeviceContactId,
} from '@/services/database/repositories/deviceLinks';
import type { GeocodeProgress } from '@/services/database/repositories/geocodeProgress';
import type { AddressBookAccess } from '@/services/device/addressBook';
import {
  type DeviceImportRequest,
  type DeviceImportSummary,
  importDeviceContacts,
} from '@/services/deviceContacts/importDeviceContacts';
import { useAppForeground } from './useAppForeground';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

/** The keys of everything that is read from the address book. */
export const addressBookQueryKeys = {
  all: ['addressBook'],
  access: ['addressBook', 'access'],
  candidates: (workspaceId: string) => ['addressBook', 'candidates', workspaceId],
  writeBackPlan: (workspaceId: string, contactId: string) => [
    'addressBook',
    'writeBackPlan',
    workspaceId,
    contactId,
  ],
};

/** Also rereads the address book when the user returns from Settings or from the Contacts app. */
export function useAddressBookAccess(): UseQueryResult<AddressBookAccess> {
  const { addressBook } = useAdapters();
  const queryClient = useQueryClient();
  useAppForeground(() => queryClient.invalidateQueries({ queryKey: addressBookQueryKeys.all }));
  return useQuery({
    queryKey: addressBookQueryKeys.access,
    queryFn: () => addressBook.getAccess(),
    gcTime: 0,
  });
}

/** Shows the system's permission prompt or its picker for limited access. */
export function useAccessPrompt(
  prompt: 'requestAccess' | 'presentAccessPicker',
): UseMutationResult<unknown, Error, void> {
  const { t } = useI18n();
  const { addressBook } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation<unknown>({
    mutationFn: () => addressBook[prompt](),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: addressBookQueryKeys.all }),
    onError: () => showErrorToast(t('errors.unexpected')),
  });
}

export function useImportCandidates(): UseQueryResult<{
  candidates: ImportCandidate[];
  links: LinksByDeviceContactId;
}> {
  const { addressBook } = useAdapters();
  const store = useWorkspaceStore();
  return useQuery({
    queryKey: addressBookQueryKeys.candidates(store.workspaceId),
    queryFn: async () => ({
      candidates: listImportCandidates(await addressBook.listContacts()),
      links: await getLinksByDeviceContactId(store),
    }),
    gcTime: 0,
  });
}

export function useLinkedGeocodeProgress(): UseQueryResult<GeocodeProgress> {
  return useStoreQuery({
    queryKey: ['deviceLinks', 'geocodeProgress'],
    topics: ['deviceLink', 'contact'],
    queryFn: getLinkedGeocodeProgress,
  });
}

export function useImportDeviceContacts(): StoreMutation<DeviceImportRequest, DeviceImportSummary> {
  return useStoreMutation(importDeviceContacts);
}
