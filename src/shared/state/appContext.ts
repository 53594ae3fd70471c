import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '../../services/services';
import type { WorldRepository } from '../../storage/worldRepositoryTypes';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { AppNavigation } from '../navigation/createAppNavigation';
import type { OverlayState } from '../overlay/overlayStore';
import type { Preferences } from './preferencesStore';
import type { WorldState } from './worldStore';

/** The objects that exist once per running app. Their identities never change. */
export interface AppRuntime {
  services: Services;
  repository: WorldRepository;
  navigation: AppNavigation;
  worldStore: StoreApi<WorldState>;
  preferencesStore: StoreApi<Preferences>;
  overlayStore: StoreApi<OverlayState>;
}

export const AppContext = createContext<AppRuntime | null>(null);

function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useServices(): Services {
  return useAppRuntime().services;
}

export function useRepository(): WorldRepository {
  return useAppRuntime().repository;
}

export function useAppNavigation(): AppNavigation {
  return useAppRuntime().navigation;
}

export function useWorldStore<Value>(select: (state: WorldState) => Value): Value {
  return useStore(useAppRuntime().worldStore, select);
}

export function useOverlayStore<Value>(select: (state: OverlayState) => Value): Value {
  return useStore(useAppRuntime().overlayStore, select);
}

/** `select` must return a stable reference for unchanged preferences. */
export function usePreferences<Value>(select: (preferences: Preferences) => Value): Value {
  return useStore(useAppRuntime().preferencesStore, select);
}

export function usePreferencesUpdate(): StoreApi<Preferences>['setState'] {
  return useAppRuntime().preferencesStore.setState;
}
