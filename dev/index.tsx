/** Development entry: the real app, with a demo account picker and adapters for the browser. */
import { Root } from '@/Root';
import { nativeAdapters } from '@/core/device/native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DemoAccountPicker } from './DemoAccountPicker';
import { browserAdapters } from './adapters';
import { applyBrowserStyles } from './browserStyles';

const DEV_SERVER_PORT = 8000;
const isBrowser = Platform.OS === 'web';

function getApiUrl(): string {
  if (isBrowser) {
    // End-to-end tests store the address of a server of their own.
    return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
  }
  // A phone reaches the server on the computer that serves it the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

const environment = { apiUrl: getApiUrl(), websiteUrl: 'https://career.example.ac.jp/' };

function DevelopmentApp() {
  return (
    <Root
      device={isBrowser ? browserAdapters : nativeAdapters}
      environment={environment}
      SignInAccessory={DemoAccountPicker}
    />
  );
}

if (isBrowser) applyBrowserStyles();
registerRootComponent(DevelopmentApp);
