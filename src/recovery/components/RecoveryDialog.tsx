import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { LoadingState } from '../../shared/components/LoadingState';
import { useAsyncQuery } from '../../shared/hooks/useAsyncQuery';
import { Dialog } from '../../shared/overlay/Dialog';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useRepository } from '../../shared/state/appContext';
import type { WorldSummary } from '../../storage/worldRepositoryTypes';
import { RecoveryOfferDialog } from './RecoveryOfferDialog';

const TITLE = 'This world couldn’t be opened';

/** Looks for a valid snapshot of a missing or unreadable world, and offers it. */
export function RecoveryDialog({ summary }: { summary: WorldSummary }): ReactElement {
  const { close } = useCurrentOverlay();
  const repository = useRepository();
  const { state } = useAsyncQuery(() => repository.findValidSnapshot(summary.id));

  if (state.status === 'loading') {
    return (
      <Dialog title={TITLE} actions={<Button label="Cancel" onPress={close} />}>
        <LoadingState label="Looking for a restore point" />
      </Dialog>
    );
  }
  if (state.status === 'failed') {
    return (
      <ErrorDialog
        title={TITLE}
        message="Its restore points couldn’t be checked either. Nothing has been removed. Restart Realmfolio, then try again."
      />
    );
  }
  if (state.result === null) {
    return (
      <ErrorDialog
        title={TITLE}
        message={`There’s no restore point for “${summary.name}”. Nothing has been removed. If you have a backup file, tap Import.`}
      />
    );
  }
  return <RecoveryOfferDialog snapshot={state.result} />;
}
