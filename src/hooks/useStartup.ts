import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '@/config/fonts';
import type { Adapters } from '@/services/device/adapters';
import { createServices, type Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

interface Startup {
  services: Services | null;
  hasFailed: boolean;
  retryStartup: () => void;
}

/** Opens the database and loads the fonts behind the splash screen. */
export function useStartup(adapters: Adapters, apiUrl: string): Startup {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    Promise.all([createServices(adapters, apiUrl), loadFonts(FONT_ASSETS)])
      .then(([createdServices]) => setServices(createdServices))
      .catch((error: unknown) => {
        console.error('startup failed', error);
        setHasFailed(true);
      })
      .finally(SplashScreen.hide);
  }, [adapters, apiUrl, hasFailed]);

  return { services, hasFailed, retryStartup: () => setHasFailed(false) };
}
