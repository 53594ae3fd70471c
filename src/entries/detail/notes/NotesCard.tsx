import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getNoteBlocks } from '../../../domain/notes/entryNotes';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { Card } from '../../../shared/components/Card';
import { TextButton } from '../../../shared/components/TextButton';
import { useTheme } from '../../../shared/theme/useTheme';
import { NoteBlocks } from './NoteBlocks';

/** Longer notes start collapsed, so that the connections below them are within reach. */
const MAX_UNCOLLAPSED_LENGTH = 2_500;
/** Enough one-line blocks to fill the collapsed height. */
const COLLAPSED_BLOCK_COUNT = 14;

export function NotesCard({ entry }: { entry: Entry }): ReactElement {
  const { tw, colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const blocks = getNoteBlocks(entry);

  if (isExpanded || entry.notes.length <= MAX_UNCOLLAPSED_LENGTH) {
    return (
      <Card>
        <NoteBlocks source={entry} blocks={blocks} />
      </Card>
    );
  }
  return (
    <Card style={tw`gap-0 pb-1`}>
      <View style={tw`h-100 overflow-hidden`}>
        <View style={tw`absolute inset-x-0 top-0 gap-2.5`}>
          <NoteBlocks source={entry} blocks={blocks.slice(0, COLLAPSED_BLOCK_COUNT)} />
        </View>
        <LinearGradient
          colors={[`${colors.card}00`, colors.card]}
          style={tw`absolute inset-x-0 bottom-0 h-14`}
        />
      </View>
      <TextButton label="Read all notes" icon={ChevronDown} onPress={() => setIsExpanded(true)} />
    </Card>
  );
}
