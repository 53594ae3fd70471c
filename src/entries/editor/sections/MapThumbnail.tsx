import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import type { WorldMap } from '../../../domain/schemas/mapSchemas';
import { IconBadge } from '../../../shared/components/IconBadge';
import { StoredImage } from '../../../shared/images/StoredImage';
import { useTheme } from '../../../shared/theme/useTheme';

export function MapThumbnail({ map }: { map: WorldMap }): ReactElement {
  const { tw } = useTheme();
  return (
    <StoredImage
      imagePath={map.imagePath}
      style={tw`size-11 rounded-control`}
      fallback={<IconBadge icon={MapIcon} tone="map" size={44} />}
    />
  );
}
