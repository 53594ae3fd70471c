import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import { nameSchema } from '../../domain/schemas/fieldSchemas';
import { TextInputDialog } from '../../shared/overlay/TextInputDialog';
import { useWorldStore } from '../../shared/state/appContext';
import { useSaveReport } from '../../shared/state/useWorldUpdate';
import type { WorldSummary } from '../../storage/worldRepositoryTypes';

export function RenameWorldDialog({ summary }: { summary: WorldSummary }): ReactElement {
  const commitMutation = useWorldStore((state) => state.commitMutation);
  const reportSave = useSaveReport();
  return (
    <TextInputDialog
      title="Rename world"
      label="World name"
      initialText={summary.name}
      schema={nameSchema}
      lengthLimit={MAX_NAME_LENGTH}
      submitLabel="Rename"
      onSubmit={(name) =>
        reportSave(commitMutation(summary.id, (world) => updateWorldDetails(world, { name })))
      }
    />
  );
}
