import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { createNativeAdapters } from '@/services/device/native/nativeAdapters';
import { DemoOptions } from '../demo/DemoOptions';
import { getDevApiUrl } from '../devApiUrl';

const [metroHost = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
const adapters = createNativeAdapters();

registerRootComponent(() => (
  <App adapters={adapters} apiUrl={getDevApiUrl(metroHost)} signInFooter={<DemoOptions />} />
));
