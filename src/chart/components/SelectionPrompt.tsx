import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Character } from '../../domain/schemas/entrySchemas';
import { TextButton } from '../../shared/components/TextButton';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { COMPACT_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useTheme } from '../../shared/theme/useTheme';

const MESSAGE = 'Now hold a second character';

interface SelectionPromptProps {
  character: Character;
  onCancel: () => void;
}

/** Replaces the toolbar between the two long presses that add a relationship. */
export function SelectionPrompt({ character, onCancel }: SelectionPromptProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(`${character.name} chosen. ${MESSAGE}.`);
  return (
    <View style={tw`w-full max-w-120 self-center px-4`}>
      <View style={tw`floating flex-row items-center gap-2 rounded-sheet bg-card pl-1.5 pr-4`}>
        <EntryThumbnail entry={character} size={32} />
        <Text
          role="status"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={tw`type-label flex-1`}
        >
          {MESSAGE}
        </Text>
        <TextButton label="Cancel" onPress={onCancel} />
      </View>
    </View>
  );
}
