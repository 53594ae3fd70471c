import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';

import { IconButton } from '../components/IconButton';

const ZOOM_FACTOR = 2;

/** The visible alternative to a pinch. The parent lays out the two buttons. */
export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }): ReactElement {
  return (
    <>
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        variant="floating"
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        variant="floating"
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </>
  );
}
