import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Lifecycle } from '../application/lifecycle';
import type { Settings } from '../features/settings/settings-service';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { useRequiredContext } from './use-required-context';

export interface AppDependencies {
  lifecycle: Lifecycle;
  adapters: PlatformAdapters;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useLifecycle(): Lifecycle {
  return useRequiredContext(AppContext, 'AppContext').lifecycle;
}

export function useAdapters(): PlatformAdapters {
  return useRequiredContext(AppContext, 'AppContext').adapters;
}

export function useSettings(): Settings {
  return useStore(useLifecycle().settings.store);
}
