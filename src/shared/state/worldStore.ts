import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WorldMutation } from '../../domain/mutations/mutation';
import type { World } from '../../domain/schemas/worldSchemas';
import type { WorldLoadResult, WorldRepository } from '../../storage/worldRepositoryTypes';

export interface WorldState {
  /** The last committed state of the most recently opened world. */
  world: World | null;
  /** The year that the chart and the maps show, or null for all years. */
  selectedYear: number | null;
  selectYear: (year: number | null) => void;
  loadWorld: (worldId: string) => Promise<WorldLoadResult>;
  /** Publishes the result only after the repository has committed it. */
  commitMutation: (worldId: string, mutation: WorldMutation) => Promise<World>;
}

export function createWorldStore(repository: WorldRepository): StoreApi<WorldState> {
  return createStore<WorldState>((set, get) => ({
    world: null,
    selectedYear: null,
    selectYear: (selectedYear) => set({ selectedYear }),
    async loadWorld(worldId) {
      const result = await repository.loadWorld(worldId);
      if (result.status === 'loaded') {
        set({ world: result.world, selectedYear: null });
      }
      return result;
    },
    async commitMutation(worldId, mutation) {
      const world = await repository.updateWorld(worldId, mutation);
      if (get().world?.id === worldId) {
        set({ world });
      }
      return world;
    },
  }));
}
