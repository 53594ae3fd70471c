import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { IconBadge } from '../components/IconBadge';
import { useTheme } from '../theme/useTheme';
import { StoredImage } from './StoredImage';

export function MapThumbnail({ map, size = 44 }: { map: WorldMap; size?: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <StoredImage
      imagePath={map.imagePath}
      style={[tw`rounded-control`, { width: size, height: size }]}
      fallback={<IconBadge icon={MapIcon} tone="map" size={size} />}
    />
  );
}
