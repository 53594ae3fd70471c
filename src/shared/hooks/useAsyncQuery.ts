import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../state/appContext';

type QueryState<Result> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; result: Result };

/** Runs `query` each time `isEnabled` becomes true. The previous state stays until it settles. */
export function useAsyncQuery<Result>(
  query: () => Promise<Result>,
  isEnabled = true,
): { state: QueryState<Result>; retry: () => void } {
  const { logError } = useServices();
  const [state, setState] = useState<QueryState<Result>>({ status: 'loading' });

  function runQuery(): void {
    query().then(
      (result) => setState({ status: 'loaded', result }),
      (error: unknown) => {
        logError(error);
        setState({ status: 'failed' });
      },
    );
  }

  function retry(): void {
    setState({ status: 'loading' });
    runQuery();
  }

  const runLatestQuery = useEffectEvent(runQuery);
  useEffect(() => {
    if (isEnabled) {
      runLatestQuery();
    }
  }, [isEnabled]);

  return { state, retry };
}
