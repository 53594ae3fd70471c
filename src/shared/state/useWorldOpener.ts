import type { WorldLoadResult } from '../../storage/worldRepositoryTypes';
import { useAppNavigation, useWorldStore } from './appContext';

/** Returns `openWorld`, which loads a world and, if it loads, shows its hub. */
export function useWorldOpener(): (worldId: string) => Promise<WorldLoadResult> {
  const loadWorld = useWorldStore((state) => state.loadWorld);
  const navigation = useAppNavigation();
  return async (worldId) => {
    const result = await loadWorld(worldId);
    if (result.status === 'loaded') {
      navigation.resetToHub();
    }
    return result;
  };
}
