import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { MAX_IMAGE_SIDE } from '../../../domain/limits';
import { putEntries } from '../../../domain/mutations/entryMutations';
import { getEntry } from '../../../domain/queries/entryQueries';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { Banner } from '../../../shared/components/Banner';
import { useImagePicker } from '../../../shared/images/useImagePicker';
import { useWorldUpdate } from '../../../shared/state/useWorldUpdate';

export function MissingImageBanner({ entry }: { entry: Entry }): ReactElement {
  const showImagePicker = useImagePicker();
  const updateWorld = useWorldUpdate();

  function saveImagePath(imagePath: string | null): void {
    void updateWorld((world, { now }) =>
      putEntries(world, [{ ...getEntry(world, entry.type, entry.id), imagePath, updatedAt: now }]),
    );
  }

  return (
    <Banner
      icon={ImageOff}
      tone="warning"
      message="The image is missing. Choose it again."
      onPress={() =>
        showImagePicker({
          title: 'Replace image',
          maxSide: MAX_IMAGE_SIDE,
          onPick: ({ imagePath }) => saveImagePath(imagePath),
          onRemove: () => saveImagePath(null),
        })
      }
    />
  );
}
