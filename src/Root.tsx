import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/shell/AppProviders';
import type { AppDependencies } from '@/core/dependencies';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function Root(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
