import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { findEntryOfType } from '../../domain/queries/entryQueries';
import { Touchable } from '../components/Touchable';
import { EntryPickerSheet } from '../entries/EntryPickerSheet';
import { EntryThumbnail } from '../entries/EntryThumbnail';
import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useOverlay } from '../overlay/useOverlay';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';

interface CharacterSlotProps {
  title: string;
  /** "" while no character is chosen. */
  characterId: string;
  otherCharacterId: string;
  onChange: (characterId: string) => void;
}

/** One end of a relationship. A press opens a picker. */
export function CharacterSlot({
  title,
  characterId,
  otherCharacterId,
  onChange,
}: CharacterSlotProps): ReactElement {
  const { tw, colors } = useTheme();
  const showOverlay = useOverlay();
  const character = findEntryOfType(useWorld(), 'character', characterId);
  const text = character?.name ?? 'Choose';

  function openPicker(): void {
    showOverlay(
      <EntryPickerSheet
        title={title}
        types={['character']}
        excludedIds={[otherCharacterId]}
        onSelect={([{ id }]) => onChange(id)}
      />,
    );
  }

  return (
    <Touchable
      aria-label={`${title}: ${text}`}
      onPress={openPicker}
      style={tw`w-[29%] items-center gap-1`}
    >
      {character ? (
        <EntryThumbnail entry={character} size={52} />
      ) : (
        <View
          style={tw`surface size-13 items-center justify-center rounded-full border-dashed border-primary`}
        >
          <UserRoundPlus size={22} color={colors.primary} />
        </View>
      )}
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={tw.style('type-label max-w-full text-center', !character && 'text-primary')}
      >
        {text}
      </Text>
    </Touchable>
  );
}
