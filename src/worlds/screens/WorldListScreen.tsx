import Compass from 'lucide-react-native/icons/compass';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { ErrorState } from '../../shared/components/ErrorState';
import { IconButton } from '../../shared/components/IconButton';
import { LoadingState } from '../../shared/components/LoadingState';
import { TextButton } from '../../shared/components/TextButton';
import type { AsyncAction } from '../../shared/hooks/useAsyncAction';
import { useAsyncQuery } from '../../shared/hooks/useAsyncQuery';
import { useIsScreenUncovered } from '../../shared/hooks/useIsScreenUncovered';
import { Screen } from '../../shared/layout/Screen';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation, useRepository } from '../../shared/state/appContext';
import { CreateWorldDialog } from '../components/CreateWorldDialog';
import { WorldGrid, type LoadFailureHandler } from '../components/WorldGrid';

interface WorldListScreenProps {
  /** Shown above the worlds. */
  notices: ReactNode;
  sampleWorldAction: AsyncAction;
  onImportBackup: () => void;
  onLoadFailure: LoadFailureHandler;
}

export function WorldListScreen({
  notices,
  sampleWorldAction,
  onImportBackup,
  onLoadFailure,
}: WorldListScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const repository = useRepository();
  const isUncovered = useIsScreenUncovered();
  const { state: listing, retry } = useAsyncQuery(() => repository.listWorlds(), isUncovered);
  const summaries = listing.status === 'loaded' ? listing.result : [];
  const hasWorlds = summaries.length > 0;

  const createButton = (
    <Button
      label="Create world"
      icon={Plus}
      variant="primary"
      onPress={() => showOverlay(<CreateWorldDialog />)}
    />
  );

  return (
    <Screen
      title="Realmfolio"
      isTitleLarge
      left={null}
      right={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.push('AppSettings')}
        />
      }
    >
      <ScreenScrollView>
        {listing.status === 'loading' && <LoadingState label="Finding your worlds" />}
        {listing.status === 'failed' && (
          <ErrorState
            title="Your worlds couldn’t be listed"
            message="Nothing has been changed or removed. If the device is full, free up some storage first."
            onRetry={retry}
          />
        )}
        {listing.status === 'loaded' && !hasWorlds && (
          <EmptyState
            illustration={<CardFan left="organisation" center="character" right="event" />}
            title="No worlds yet"
            message="Keep your characters, history and maps together. No account, no internet needed."
          >
            {createButton}
            <Button
              label="Explore a sample world"
              icon={Compass}
              isBusy={sampleWorldAction.isPending}
              onPress={sampleWorldAction.run}
            />
            <TextButton label="Import a backup" onPress={onImportBackup} />
          </EmptyState>
        )}
        {hasWorlds && notices}
        {hasWorlds && <WorldGrid summaries={summaries} onLoadFailure={onLoadFailure} />}
      </ScreenScrollView>
      {hasWorlds && (
        <ScreenFooter>
          <Button label="Import" icon={Download} onPress={onImportBackup} />
          {createButton}
        </ScreenFooter>
      )}
    </Screen>
  );
}
