import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { listEntryStats } from '../../domain/queries/entryStats';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { IconButton } from '../../shared/components/IconButton';
import { StatStrip } from '../../shared/components/StatStrip';
import { HubButton } from '../../shared/layout/HubButton';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { ConnectionSections } from './connections/ConnectionSections';
import { EntryMenuSheet } from './EntryMenuSheet';
import { NotesSection } from './notes/NotesSection';
import { EntryFacts } from './profile/EntryFacts';
import { ProfileCard } from './profile/ProfileCard';

/** The scroll offset at which the name in the profile card has passed under the header. */
const TITLE_SCROLL_OFFSET = 72;

interface EntryDetailProps {
  entry: Entry;
  onDelete: () => Promise<void>;
}

export function EntryDetail({ entry, onDelete }: EntryDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const stats = listEntryStats(useWorld(), entry);

  function openEditor(): void {
    navigation.push('EntryEditor', { type: entry.type, entryId: entry.id });
  }

  function openNotesEditor(): void {
    navigation.push('EntryEditor', { type: entry.type, entryId: entry.id, shouldFocusNotes: true });
  }

  return (
    <Screen
      title={isTitleVisible ? entry.name : undefined}
      right={
        <>
          <HubButton />
          <IconButton icon={Pencil} label="Edit" onPress={openEditor} />
          <IconButton
            icon={Ellipsis}
            label="More actions"
            onPress={() => showOverlay(<EntryMenuSheet entry={entry} onDelete={onDelete} />)}
          />
        </>
      }
    >
      <ScreenScrollView
        scrollEventThrottle={16}
        onScroll={(event) =>
          setIsTitleVisible(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <ProfileCard entry={entry} />
        {stats.length > 0 && <StatStrip stats={stats} />}
        <EntryFacts entry={entry} />
        <NotesSection entry={entry} onWrite={openNotesEditor} />
        <ConnectionSections entry={entry} />
      </ScreenScrollView>
    </Screen>
  );
}
