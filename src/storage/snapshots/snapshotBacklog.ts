import type { Services } from '../../services/services';
import type { StoredWorld } from '../segments/storedWorld';
import { writeSnapshot } from './writeSnapshot';

/** The latest committed state of each world that may lack a snapshot. */
interface SnapshotBacklog {
  addWorld(storedWorld: StoredWorld): void;
  removeWorld(worldId: string): void;
  /** Calls `listener` after each `addWorld`. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
  /** A world whose snapshot fails stays in the backlog. Calls must not overlap. */
  writeSnapshots(): Promise<void>;
}

export function createSnapshotBacklog(services: Services): SnapshotBacklog {
  const worldsById = new Map<string, StoredWorld>();
  const listeners = new Set<() => void>();

  return {
    addWorld(storedWorld) {
      worldsById.set(storedWorld.world.id, storedWorld);
      listeners.forEach((listener) => listener());
    },
    removeWorld(worldId) {
      worldsById.delete(worldId);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async writeSnapshots() {
      for (const [worldId, storedWorld] of [...worldsById]) {
        try {
          await writeSnapshot(services, storedWorld);
          // A save during the write has replaced the value, which then needs its own snapshot.
          if (worldsById.get(worldId) === storedWorld) {
            worldsById.delete(worldId);
          }
        } catch (error) {
          services.logError(error);
        }
      }
    },
  };
}
