import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { restoreFromTrash } from '../../domain/trash/restoreFromTrash';
import { Button } from '../../shared/components/Button';
import { IconBadge } from '../../shared/components/IconBadge';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { HubButton } from '../../shared/layout/HubButton';
import { Screen } from '../../shared/layout/Screen';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { findDeletedEntry } from './findDeletedEntry';

/** The screen for an entry that was deleted while it was in the navigation history. */
export function MissingEntry({ entryId }: { entryId: string }): ReactElement {
  const deletedEntry = findDeletedEntry(useWorld(), entryId);
  const { goBack } = useAppNavigation();
  const updateWorld = useWorldUpdate();
  const restoration = useAsyncAction(() =>
    updateWorld((world) => restoreFromTrash(world, entryId)),
  );
  return (
    <Screen right={<HubButton />}>
      <EmptyPage
        illustration={<IconBadge icon={Trash} size={64} />}
        title="This entry was deleted"
        message={
          deletedEntry
            ? `${deletedEntry.name} is in Recently deleted, and can come back with every connection.`
            : 'It’s no longer part of this world.'
        }
      >
        {deletedEntry && (
          <Button
            label="Restore"
            variant="primary"
            isBusy={restoration.isPending}
            onPress={restoration.run}
          />
        )}
        <Button label="Go back" onPress={goBack} />
      </EmptyPage>
    </Screen>
  );
}
