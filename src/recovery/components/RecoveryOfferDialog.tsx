import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../shared/components/Button';
import { IconBadge } from '../../shared/components/IconBadge';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { Dialog } from '../../shared/overlay/Dialog';
import { showToast } from '../../shared/overlay/showToast';
import { useBlockableClose } from '../../shared/overlay/useBlockableClose';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useRepository, useServices } from '../../shared/state/appContext';
import { reportSaveError } from '../../shared/state/reportSaveError';
import { useWorldOpener } from '../../shared/state/useWorldOpener';
import { useTheme } from '../../shared/theme/useTheme';
import type { SnapshotSummary } from '../../storage/worldRepositoryTypes';
import { SnapshotDetails } from './SnapshotDetails';

export function RecoveryOfferDialog({ snapshot }: { snapshot: SnapshotSummary }): ReactElement {
  const { tw } = useTheme();
  const services = useServices();
  const repository = useRepository();
  const openWorld = useWorldOpener();
  const { close } = useCurrentOverlay();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function recoverWorld(): Promise<void> {
    const { id, name } = snapshot.world;
    await repository.recoverWorld(id, snapshot.id);
    const { status } = await openWorld(id);
    if (status !== 'loaded') {
      throw new Error(`recovered world ${id} has load status ${status}`);
    }
    close();
    showToast({ message: `Recovered ${name}` });
  }

  const recovery = useAsyncAction(() =>
    recoverWorld().catch((error: unknown) => setErrorMessage(reportSaveError(services, error))),
  );

  const dismiss = useBlockableClose(recovery.isPending);

  return (
    <Dialog
      title="Recover this world?"
      message="It couldn’t be opened, but this restore point is intact. Changes made after it may be missing."
      badge={<IconBadge icon={LifeBuoy} tone="primary" size={56} />}
      onDismiss={dismiss}
      actions={
        <>
          <Button label="Not now" isDisabled={recovery.isPending} onPress={close} />
          <Button
            label="Recover"
            variant="primary"
            isBusy={recovery.isPending}
            onPress={recovery.run}
          />
        </>
      }
    >
      <View style={tw`gap-2.5 rounded-control bg-page p-3`}>
        <SnapshotDetails snapshot={snapshot} isNewest />
      </View>
      <FieldMessage message={errorMessage} />
    </Dialog>
  );
}
