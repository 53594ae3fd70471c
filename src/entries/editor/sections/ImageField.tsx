import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_IMAGE_SIDE } from '../../../domain/limits';
import { Banner } from '../../../shared/components/Banner';
import { Touchable } from '../../../shared/components/Touchable';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { useImagePicker } from '../../../shared/images/useImagePicker';
import { useIsImageMissing } from '../../../shared/images/useIsImageMissing';
import { useTheme } from '../../../shared/theme/useTheme';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';

export interface ImageFieldProps extends SectionProps {
  onBeforeLeavingApp: () => Promise<void>;
}

/** The image button, with `children` beside it. */
export function ImageField({
  form,
  subject,
  onBeforeLeavingApp,
  children,
}: PropsWithChildren<ImageFieldProps>): ReactElement {
  const { tw, colors } = useTheme();
  const showImagePicker = useImagePicker();
  const imagePath = useWatch({ control: form.control, name: 'imagePath' });
  const isMissing = useIsImageMissing(imagePath);
  const label = imagePath === null ? 'Add image' : 'Change image';

  function pickImage(): void {
    showImagePicker({
      title: label,
      maxSide: MAX_IMAGE_SIDE,
      onPick: (image) => form.setValue('imagePath', image.imagePath, MARK_DIRTY),
      onRemove: imagePath === null ? undefined : () => form.setValue('imagePath', null, MARK_DIRTY),
      onBeforeLeavingApp,
    });
  }

  return (
    <View style={tw`gap-2.5`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <Touchable aria-label={label} onPress={pickImage} style={tw`self-start pb-0.5 pr-1`}>
          <EntryThumbnail entry={{ type: subject.type, name: '', imagePath }} size={84} />
          <View
            style={tw`surface absolute bottom-0 right-0 size-8 items-center justify-center rounded-full`}
          >
            <Camera size={16} color={colors.text} />
          </View>
        </Touchable>
        {children}
      </View>
      {isMissing && (
        <Banner
          icon={ImageOff}
          tone="warning"
          message="The image file is missing. Choose it again."
          onPress={pickImage}
        />
      )}
    </View>
  );
}
