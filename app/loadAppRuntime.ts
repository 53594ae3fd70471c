import { loadAsync as loadFonts } from 'expo-font';

import type { Services } from '../src/services/services';
import { createAppNavigation } from '../src/shared/navigation/createAppNavigation';
import { createOverlayStore } from '../src/shared/overlay/overlayStore';
import type { AppRuntime } from '../src/shared/state/appContext';
import { loadPreferencesStore } from '../src/shared/state/preferencesStore';
import { reportSaveError } from '../src/shared/state/reportSaveError';
import { createWorldStore } from '../src/shared/state/worldStore';
import { FONT_ASSETS } from '../src/shared/theme/fonts';
import { removeOldTransferFiles } from '../src/storage/archive/transferFiles';
import { createWorldRepository } from '../src/storage/worldRepository';

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const repository = createWorldRepository(services);
  // No failure here blocks the launch: pending operations run again at the next one, and text
  // falls back to the system font.
  const [preferencesStore] = await Promise.all([
    loadPreferencesStore(services, (error) => reportSaveError(services, error)),
    repository.completePendingOperations().catch(services.logError),
    loadFonts(FONT_ASSETS).catch(services.logError),
  ]);
  removeOldTransferFiles(services).catch(services.logError);
  return {
    services,
    repository,
    preferencesStore,
    navigation: createAppNavigation(),
    worldStore: createWorldStore(repository),
    overlayStore: createOverlayStore(),
  };
}
