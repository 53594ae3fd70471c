import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { ErrorState } from '../../shared/components/ErrorState';
import { IconBadge } from '../../shared/components/IconBadge';
import { LoadingState } from '../../shared/components/LoadingState';
import { useAsyncQuery } from '../../shared/hooks/useAsyncQuery';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useRepository } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import type { SnapshotSummary, WorldRepository } from '../../storage/worldRepositoryTypes';
import { SnapshotList } from '../components/SnapshotList';

/** Writes a pending snapshot first, so that none of the listed ones is pruned while it is shown. */
async function listCurrentSnapshots(
  repository: WorldRepository,
  worldId: string,
): Promise<SnapshotSummary[]> {
  await repository.runMaintenance();
  return repository.listSnapshots(worldId);
}

export function RestorePointsScreen(): ReactElement {
  const repository = useRepository();
  const worldId = useWorld().id;
  const { state, retry } = useAsyncQuery(() => listCurrentSnapshots(repository, worldId));
  return (
    <Screen title="Restore points">
      <ScreenScrollView>
        {state.status === 'loading' && <LoadingState label="Finding restore points" />}
        {state.status === 'failed' && (
          <ErrorState
            title="Restore points couldn’t be listed"
            message="Your world hasn’t been changed."
            onRetry={retry}
          />
        )}
        {state.status === 'loaded' && state.result.length === 0 && (
          <EmptyState
            illustration={<IconBadge icon={Clock} size={72} />}
            title="No restore points yet"
            message="Realmfolio couldn’t save one. Free up some storage, then try again."
          >
            <Button label="Try again" variant="primary" onPress={retry} />
          </EmptyState>
        )}
        {state.status === 'loaded' && state.result.length > 0 && (
          <SnapshotList snapshots={state.result} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
