import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';

import type { Size } from '../../domain/geometry';
import { IconBadge } from '../../shared/components/IconBadge';
import { StoredImage } from '../../shared/images/StoredImage';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { Screen } from '../../shared/layout/Screen';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useTheme } from '../../shared/theme/useTheme';
import { ZoomableImage } from './ZoomableImage';

function MissingImageState(): ReactElement {
  return (
    <EmptyPage
      illustration={<IconBadge icon={ImageOff} size={64} />}
      title="This image is missing"
      message="Go back and choose it again."
    />
  );
}

export function ImageViewScreen({ route }: StackScreenProps<'ImageView'>): ReactElement {
  const { imagePath, title } = route.params;
  const { tw } = useTheme();
  const [imageSize, setImageSize] = useState<Size | null>(null);
  return (
    <Screen title={title}>
      {imageSize ? (
        <ZoomableImage imagePath={imagePath} imageSize={imageSize} label={title} />
      ) : (
        // An entry does not store the size of its image, so an invisible load measures it.
        <StoredImage
          imagePath={imagePath}
          fallback={<MissingImageState />}
          contentFit="contain"
          style={tw`flex-1 opacity-0`}
          onLoad={({ source }) => setImageSize(source)}
        />
      )}
    </Screen>
  );
}
