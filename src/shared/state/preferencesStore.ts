import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import { padValue } from '../../storage/storageLayout';
import { DARK_THEME_NAMES, LIGHT_THEME_NAMES } from '../theme/palette';

export const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  lightTheme: z.enum(LIGHT_THEME_NAMES).default('moss'),
  darkTheme: z.enum(DARK_THEME_NAMES).default('dusk'),
  isColorBlind: z.boolean().default(false),
  isHapticsEnabled: z.boolean().default(true),
  dismissedTipIds: z.array(z.string()).default([]),
  lastExportedAtByWorldId: z.record(z.string(), z.number()).default({}),
  /** Most recently opened first. */
  recentEntryIdsByWorldId: z.record(z.string(), z.array(z.string())).default({}),
});

/** Settings and history that belong to this device and never travel in a backup. */
export type Preferences = z.infer<typeof preferencesSchema>;

function omitKey<Value>(values: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key !== omittedKey));
}

export function removeWorldPreferences(preferences: Preferences, worldId: string): Preferences {
  return {
    ...preferences,
    lastExportedAtByWorldId: omitKey(preferences.lastExportedAtByWorldId, worldId),
    recentEntryIdsByWorldId: omitKey(preferences.recentEntryIdsByWorldId, worldId),
  };
}

async function readPreferences({ keyValueStore, logError }: Services): Promise<Preferences> {
  try {
    return preferencesSchema.parse(
      JSON.parse((await keyValueStore.getItem(PREFERENCES_KEY)) ?? '{}'),
    );
  } catch (error) {
    // Preferences contain none of the user's text, and must never block access to the worlds.
    logError(error);
    return preferencesSchema.parse({});
  }
}

/** Returns a store that writes each change to `services.keyValueStore`. */
export async function loadPreferencesStore(
  services: Services,
  onWriteError: (error: unknown) => void,
): Promise<StoreApi<Preferences>> {
  const storedPreferences = await readPreferences(services);
  const store = createStore(() => storedPreferences);
  store.subscribe((preferences) => {
    services.keyValueStore
      .setItem(PREFERENCES_KEY, padValue(JSON.stringify(preferences)))
      .catch(onWriteError);
  });
  return store;
}
