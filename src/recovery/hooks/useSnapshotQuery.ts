import { useEffect, useState } from 'react';

import { useRepository, useServices } from '../../shared/state/appContext';
import type { WorldRepository } from '../../storage/worldRepositoryTypes';

type QueryState<Result> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; result: Result };

/** Runs `query`, which must have a stable identity, on mount and after each `retry`. */
export function useSnapshotQuery<Result>(
  query: (repository: WorldRepository, worldId: string) => Promise<Result>,
  worldId: string,
): { state: QueryState<Result>; retry: () => void } {
  const repository = useRepository();
  const { logError } = useServices();
  const [state, setState] = useState<QueryState<Result>>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    query(repository, worldId).then(
      (result) => setState({ status: 'loaded', result }),
      (error: unknown) => {
        logError(error);
        setState({ status: 'failed' });
      },
    );
  }, [isLoading, query, repository, worldId, logError]);

  return { state, retry: () => setState({ status: 'loading' }) };
}
