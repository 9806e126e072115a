import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { buildEmailUrl, buildPhoneUrl } from '@/domain/contacts/links';
import type { Coordinates } from '@/domain/geo/coordinates';

/** Each function resolves to true when another app opened, and otherwise shows a toast. */
export interface ExternalLinks {
  callPhone: (phone: string) => Promise<boolean>;
  composeEmail: (email: string) => Promise<boolean>;
  openDirections: (destination: Coordinates | string) => Promise<boolean>;
  openUrl: (url: string) => Promise<boolean>;
  openSystemSettings: () => Promise<boolean>;
}

export function useExternalLinks(): ExternalLinks {
  const { t } = useI18n();
  const { links } = useAdapters();

  async function reportFailure(launch: Promise<void>): Promise<boolean> {
    try {
      await launch;
      return true;
    } catch {
      showErrorToast(t('errors.noAppForLink'));
      return false;
    }
  }

  return {
    callPhone: (phone) => reportFailure(links.openUrl(buildPhoneUrl(phone))),
    composeEmail: (email) => reportFailure(links.openUrl(buildEmailUrl(email))),
    openDirections: (destination) => reportFailure(links.openDirections(destination)),
    openUrl: (url) => reportFailure(links.openUrl(url)),
    openSystemSettings: () => reportFailure(links.openSystemSettings()),
  };
}
