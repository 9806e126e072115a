import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { DemoOptions } from '../demo/DemoOptions';
import { getDevApiUrl } from '../devApiUrl';
import { createBrowserAdapters } from './browserAdapters';
import { simulateFontScale } from './simulatedFontScale';

// End-to-end tests point the preview at their own server through localStorage.
const apiUrl = localStorage.getItem('apiUrl') ?? getDevApiUrl(location.hostname);
const adapters = createBrowserAdapters();
simulateFontScale();

registerRootComponent(() => (
  <App adapters={adapters} apiUrl={apiUrl} signInFooter={<DemoOptions />} />
));
