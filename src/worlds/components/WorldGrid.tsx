import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { ColumnGrid } from '../../shared/layout/ColumnGrid';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorldOpener } from '../../shared/state/useWorldOpener';
import { useTheme } from '../../shared/theme/useTheme';
import type { LoadFailure, WorldSummary } from '../../storage/worldRepositoryTypes';
import { WorldCard } from './WorldCard';
import { WorldMenuSheet } from './WorldMenuSheet';

export type LoadFailureHandler = (summary: WorldSummary, failure: LoadFailure) => void;

interface WorldGridProps {
  summaries: WorldSummary[];
  onLoadFailure: LoadFailureHandler;
}

export function WorldGrid({ summaries, onLoadFailure }: WorldGridProps): ReactElement {
  const { tw } = useTheme();
  const isWideScreen = useIsWideScreen();
  const showOverlay = useOverlay();
  const openWorld = useWorldOpener();
  const [selectedWorldId, setSelectedWorldId] = useState<string | null>(null);

  const opening = useAsyncAction(async (summary: WorldSummary) => {
    setSelectedWorldId(summary.id);
    const { status } = await openWorld(summary.id);
    if (status !== 'loaded') {
      onLoadFailure(summary, status);
    }
  });

  return (
    <View style={tw`gap-3`}>
      <Text style={tw`type-secondary text-center text-[15px]`}>Choose a world to open</Text>
      <ColumnGrid columnCount={isWideScreen && summaries.length > 1 ? 2 : 1}>
        {summaries.map((summary) => (
          <WorldCard
            key={summary.id}
            summary={summary}
            isOpening={opening.isPending && summary.id === selectedWorldId}
            onOpen={() => opening.run(summary)}
            onShowMenu={() => showOverlay(<WorldMenuSheet summary={summary} />)}
          />
        ))}
      </ColumnGrid>
    </View>
  );
}
