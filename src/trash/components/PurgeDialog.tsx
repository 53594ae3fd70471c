import type { ReactElement } from 'react';

import { purgeFromTrash } from '../../domain/trash/purgeFromTrash';
import { ConfirmDialog } from '../../shared/overlay/ConfirmDialog';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';

interface PurgeDialogProps {
  title: string;
  subjectIds: readonly string[];
}

export function PurgeDialog({ title, subjectIds }: PurgeDialogProps): ReactElement {
  const updateWorld = useWorldUpdate();
  return (
    <ConfirmDialog
      title={title}
      message="Notes, pictures and connections are deleted too. This can’t be undone."
      confirmLabel="Delete forever"
      isDestructive
      onConfirm={() => updateWorld((world) => purgeFromTrash(world, subjectIds))}
    />
  );
}
