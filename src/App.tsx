import '@/config/polyfills';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PhotoTasks } from '@/components/photos/PhotoTasks';
import { AppFrame } from '@/components/ui/AppFrame';
import { ErrorState } from '@/components/ui/EmptyState';
import { createQueryClient } from '@/config/queryClient';
import { ServicesContext } from '@/context/ServicesContext';
import { useSettings } from '@/hooks/useSettings';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SignInFooterContext } from '@/screens/account/SignInScreen';
import type { Adapters } from '@/services/device/adapters';
import type { Services } from '@/services/services';

interface Props {
  adapters: Adapters;
  apiUrl: string;
  /** Extra content at the bottom of the sign-in screen. */
  signInFooter?: ReactNode;
}

export function App({ adapters, apiUrl, signInFooter }: Props): ReactNode {
  const startup = useStartup(adapters, apiUrl);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.hasFailed && (
          <AppFrame>
            <ErrorState onRetry={startup.retryStartup} />
          </AppFrame>
        )}
        {startup.services && (
          <SignInFooterContext value={signInFooter}>
            <ServicesContext value={startup.services}>
              <StartedApp services={startup.services} />
            </ServicesContext>
          </SignInFooterContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartedApp({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.database));
  const [settings] = useSettings();
  const { setAppearance } = services.adapters;
  useEffect(() => setAppearance(settings.appearance), [setAppearance, settings.appearance]);
  return (
    <QueryClientProvider client={queryClient}>
      <PhotoTasks />
      <AppFrame settings={settings}>
        <RootNavigator />
      </AppFrame>
    </QueryClientProvider>
  );
}
