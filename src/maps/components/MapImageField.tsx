import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { MAX_MAP_IMAGE_SIDE } from '../../domain/limits';
import { IconBadge } from '../../shared/components/IconBadge';
import { Touchable } from '../../shared/components/Touchable';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { StoredImage } from '../../shared/images/StoredImage';
import { useImagePicker } from '../../shared/images/useImagePicker';
import { useTheme } from '../../shared/theme/useTheme';
import type { ImageFile } from '../../storage/imageFiles';
import { MapPlaceholder } from './MapPlaceholder';

interface MapImageFieldProps {
  image: ImageFile | null;
  error: string | undefined;
  onPick: (image: ImageFile) => void;
}

export function MapImageField({ image, error, onPick }: MapImageFieldProps): ReactElement {
  const { tw } = useTheme();
  const showImagePicker = useImagePicker();
  return (
    <View style={tw`gap-1.5`}>
      <Touchable
        aria-label={image ? 'Change image' : 'Add image'}
        onPress={() => showImagePicker({ title: 'Map image', maxSide: MAX_MAP_IMAGE_SIDE, onPick })}
        style={tw.style(
          'surface overflow-hidden rounded-card',
          image ? 'border-solid' : 'border-dashed',
          Boolean(error) && 'border-danger',
        )}
      >
        {image ? (
          <>
            <View style={tw`h-40`}>
              <StoredImage
                imagePath={image.imagePath}
                fallback={<MapPlaceholder iconSize={44} />}
              />
            </View>
            <Text style={tw`type-label p-3 text-center text-primary`}>Change image</Text>
          </>
        ) : (
          <View style={tw`min-h-40 items-center justify-center gap-1 p-4`}>
            <IconBadge icon={ImagePlus} tone="map" size={52} />
            <Text style={tw`type-name pt-1.5 text-primary`}>Add image</Text>
            <Text style={tw`type-caption text-center`}>
              A drawn map, a scan or a photo of a sketch
            </Text>
          </View>
        )}
      </Touchable>
      <FieldMessage message={error} />
    </View>
  );
}
