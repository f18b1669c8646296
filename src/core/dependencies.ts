import { type ComponentType, createContext, useContext } from 'react';

import type { DeviceAdapters } from './device/types';
import type { Environment } from './environment';

/** What an entry point passes to the root component. */
export interface AppDependencies {
  device: DeviceAdapters;
  environment: Environment;
  /** Rendered under the address field of the sign-in screen. */
  SignInAccessory?: ComponentType;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside AppProviders');
  return dependencies;
}

export function useDevice(): DeviceAdapters {
  return useDependencies().device;
}
