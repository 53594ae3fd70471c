import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '../../domain/geometry';
import { StoredImage } from '../images/StoredImage';

interface ViewportImageProps {
  imagePath: string | null;
  /** The accessible name. */
  label: string;
  /** In content coordinates. */
  size: Size;
  fallback?: ReactNode;
}

/** An image in a `ContentLayer`. It keeps its full resolution, so that zooming reveals detail. */
export function ViewportImage({
  imagePath,
  label,
  size: { width, height },
  fallback,
}: ViewportImageProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={{ position: 'absolute', width, height }}>
      <StoredImage
        imagePath={imagePath}
        fallback={fallback}
        contentFit="fill"
        allowDownscaling={false}
        enforceEarlyResizing={false}
        // The memory cache holds the thumbnails; one map bitmap can take 64 MB.
        cachePolicy="none"
      />
    </View>
  );
}
