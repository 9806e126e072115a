import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createNativeAdapters } from '@/services/device/native/nativeAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
