import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { MAX_IMAGE_SIDE } from '../../domain/limits';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import { Touchable } from '../../shared/components/Touchable';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { useImagePicker } from '../../shared/images/useImagePicker';
import { useIsImageMissing } from '../../shared/images/useIsImageMissing';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { useTheme } from '../../shared/theme/useTheme';
import { WorldCover } from './WorldCover';

export function CoverEditor(): ReactElement {
  const { tw, colors } = useTheme();
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const showImagePicker = useImagePicker();
  const isMissing = useIsImageMissing(world.coverImagePath);
  const hasCover = world.coverImagePath !== null;
  const label = hasCover ? 'Change cover' : 'Add cover';

  function saveCover(coverImagePath: string | null): void {
    void updateWorld((currentWorld) => updateWorldDetails(currentWorld, { coverImagePath }));
  }

  function pickCover(): void {
    showImagePicker({
      title: 'Cover image',
      maxSide: MAX_IMAGE_SIDE,
      onPick: ({ imagePath }) => saveCover(imagePath),
      onRemove: hasCover ? () => saveCover(null) : undefined,
    });
  }

  return (
    <>
      <Touchable aria-label={label} onPress={pickCover}>
        <WorldCover world={world} style={[tw`w-full rounded-card`, { aspectRatio: 2.2 }]} />
        <View
          style={tw`floating absolute bottom-3 right-3 min-h-9 flex-row items-center gap-1.5 rounded-full bg-card px-3`}
        >
          <Camera size={16} color={colors.text} />
          <Text style={tw`type-label`}>{label}</Text>
        </View>
      </Touchable>
      <FieldMessage
        isWarning
        message={isMissing ? 'The cover image is missing. Choose it again.' : null}
      />
    </>
  );
}
