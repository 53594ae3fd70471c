import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { useServices } from '../state/appContext';
import { useTheme } from '../theme/useTheme';

interface StoredImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  imagePath: string | null;
  /** Shown when `imagePath` is null or its file does not load. */
  fallback: ReactNode;
}

/** An image from the documents directory. It fills its parent unless `style` gives a size. */
export function StoredImage({
  imagePath,
  fallback,
  style,
  ...imageProps
}: StoredImageProps): ReactNode {
  const { tw } = useTheme();
  const { documentFiles } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (imagePath === null || imagePath === failedPath) {
    return fallback;
  }
  // Only transparent images are stored as PNG. Line art needs a light background in every theme.
  const isTransparent = imagePath.endsWith('.png');
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      enforceEarlyResizing
      {...imageProps}
      source={{ uri: documentFiles.getUri(imagePath) }}
      recyclingKey={imagePath}
      onError={() => setFailedPath(imagePath)}
      style={[tw.style('size-full', isTransparent && 'bg-on-image'), style]}
    />
  );
}
