import type { WorldMutation } from '../../domain/mutations/mutation';
import type { World } from '../../domain/schemas/worldSchemas';
import { useServices, useWorldStore } from './appContext';
import { reportSaveError } from './reportSaveError';
import { useWorld } from './useWorld';

export type SaveResult = { isSaved: true; world: World } | { isSaved: false; message: string };

/** Returns a function that converts a rejected save into a toast and a `SaveResult`. */
export function useSaveReport(): (pendingSave: Promise<World>) => Promise<SaveResult> {
  const services = useServices();
  return (pendingSave) =>
    pendingSave.then(
      (world) => ({ isSaved: true, world }),
      (error: unknown) => ({ isSaved: false, message: reportSaveError(services, error) }),
    );
}

/** Returns `updateWorld`, which commits a mutation of the open world and never rejects. */
export function useWorldUpdate(): (mutation: WorldMutation) => Promise<SaveResult> {
  const worldId = useWorld().id;
  const commitMutation = useWorldStore((state) => state.commitMutation);
  const reportSave = useSaveReport();
  return (mutation) => reportSave(commitMutation(worldId, mutation));
}
