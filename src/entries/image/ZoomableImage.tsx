import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Size } from '../../domain/geometry';
import { IconButton } from '../../shared/components/IconButton';
import { usePageInsets } from '../../shared/layout/usePageInsets';
import { useTheme } from '../../shared/theme/useTheme';
import { ContentLayer } from '../../shared/viewport/ContentLayer';
import { getImageBounds } from '../../shared/viewport/imageBounds';
import { useViewport } from '../../shared/viewport/useViewport';
import { Viewport } from '../../shared/viewport/Viewport';
import { ViewportImage } from '../../shared/viewport/ViewportImage';
import { ZoomButtons } from '../../shared/viewport/ZoomButtons';

const MAX_SCALE = 3;

interface ZoomableImageProps {
  imagePath: string;
  imageSize: Size;
  label: string;
}

export function ZoomableImage({ imagePath, imageSize, label }: ZoomableImageProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = usePageInsets();
  const contentBounds = getImageBounds(imageSize);
  const viewport = useViewport({
    contentBounds,
    maxScale: MAX_SCALE,
    stopsAtEdges: true,
  });
  return (
    <View style={tw`flex-1`}>
      <Viewport label="Image viewer" viewport={viewport}>
        <ContentLayer camera={viewport.camera}>
          <ViewportImage imagePath={imagePath} label={label} size={contentBounds} />
        </ContentLayer>
      </Viewport>
      <View style={[tw`absolute flex-row gap-2.5 self-center`, { bottom }]}>
        <ZoomButtons onZoom={viewport.zoomBy} />
        <IconButton icon={Scan} label="Fit" variant="floating" onPress={viewport.fitContent} />
      </View>
    </View>
  );
}
