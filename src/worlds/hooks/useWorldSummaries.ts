import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useOverlayStore, useRepository, useServices } from '../../shared/state/appContext';
import type { WorldSummary } from '../../storage/worldRepositoryTypes';

type WorldListing =
  { status: 'loading' | 'failed' } | { status: 'loaded'; summaries: WorldSummary[] };

/** Lists the worlds each time the screen is uncovered, because any screen or dialog can edit one. */
export function useWorldSummaries(): { listing: WorldListing; retry: () => void } {
  const repository = useRepository();
  const { logError } = useServices();
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore((state) => state.overlays.length > 0);
  const [listing, setListing] = useState<WorldListing>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused || hasOverlay) {
      return;
    }
    repository.listWorlds().then(
      (summaries) => setListing({ status: 'loaded', summaries }),
      (error: unknown) => {
        logError(error);
        setListing({ status: 'failed' });
      },
    );
  }, [isFocused, hasOverlay, retryCount, repository, logError]);

  function retry(): void {
    setListing({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { listing, retry };
}
