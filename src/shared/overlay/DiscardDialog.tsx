import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onDiscard }: { onDiscard: () => unknown }): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
