import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { createWorld } from '../../domain/mutations/worldMutations';
import { nameSchema } from '../../domain/schemas/fieldSchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { TextInputDialog } from '../../shared/overlay/TextInputDialog';
import { useRepository, useServices } from '../../shared/state/appContext';
import { useWorldOpener } from '../../shared/state/useWorldOpener';
import { useSaveReport } from '../../shared/state/useWorldUpdate';

export function CreateWorldDialog(): ReactElement {
  const { getTime, createId } = useServices();
  const repository = useRepository();
  const openWorld = useWorldOpener();
  const reportSave = useSaveReport();

  async function addWorld(name: string): Promise<World> {
    const world = createWorld(name, { now: getTime(), createId });
    await repository.addWorld(world);
    await openWorld(world.id);
    return world;
  }

  return (
    <TextInputDialog
      title="New world"
      message="A name is all it needs. You can change it later."
      label="World name"
      schema={nameSchema}
      lengthLimit={MAX_NAME_LENGTH}
      submitLabel="Create"
      onSubmit={(name) => reportSave(addWorld(name))}
    />
  );
}
