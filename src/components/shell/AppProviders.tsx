import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { type AppDependencies, DependenciesContext } from '@/core/dependencies';
import { queryClient } from '@/core/sync/queryClient';
import { useStartup } from '@/domains/session/startup';

export function AppProviders(props: AppDependencies & { children: ReactNode }) {
  const { device, environment, SignInAccessory, children } = props;
  const dependencies = useMemo(
    () => ({ device, environment, SignInAccessory }),
    [device, environment, SignInAccessory],
  );
  const isReady = useStartup(device, environment.apiUrl);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{isReady && children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
