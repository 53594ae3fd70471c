import { addNamedEntry } from '../../domain/mutations/addNamedEntry';
import { getEntry } from '../../domain/queries/entryQueries';
import type { Entry, EntryType } from '../../domain/schemas/entrySchemas';
import { useAsyncAction, type AsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../state/appContext';
import { useWorldUpdate } from '../state/useWorldUpdate';

/** Returns an action that saves an entry with only `name`, then passes it to `onCreate`. */
export function useQuickCreate(
  name: string,
  onCreate: (entry: Entry) => void,
): AsyncAction<[type: EntryType]> {
  const { createId } = useServices();
  const updateWorld = useWorldUpdate();
  return useAsyncAction(async (type: EntryType) => {
    const id = createId();
    const result = await updateWorld((world, { now }) =>
      addNamedEntry(world, { id, type, name }, now),
    );
    if (result.isSaved) {
      onCreate(getEntry(result.world, type, id));
    }
  });
}
