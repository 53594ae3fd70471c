import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { formatCount } from '../../domain/text';
import { IconButton } from '../../shared/components/IconButton';
import { Touchable } from '../../shared/components/Touchable';
import { StoredImage } from '../../shared/images/StoredImage';
import { useIsImageMissing } from '../../shared/images/useIsImageMissing';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { useAppNavigation } from '../../shared/state/appContext';
import { useTheme } from '../../shared/theme/useTheme';
import { useMapActions } from '../hooks/useMapActions';
import { MapPlaceholder } from './MapPlaceholder';

export function MapCard({ map, pinCount }: { map: WorldMap; pinCount: number }): ReactElement {
  const { tw, accents } = useTheme();
  const navigation = useAppNavigation();
  const { showMenu } = useMapActions(map);
  const isImageMissing = useIsImageMissing(map.imagePath);
  const previewHeight = useIsWideScreen() ? 300 : 190;
  const pinText = pinCount === 0 ? 'No pins yet' : formatCount(pinCount, 'pin');
  const caption = isImageMissing ? `${pinText} · Image missing` : pinText;
  return (
    <View style={tw`surface grow overflow-hidden rounded-card`}>
      <Touchable
        aria-label={`Open ${map.name}, ${caption}`}
        onPress={() => navigation.push('MapView', { mapId: map.id })}
      >
        <View style={{ height: previewHeight }}>
          <StoredImage
            imagePath={isImageMissing ? null : map.imagePath}
            fallback={<MapPlaceholder iconSize={44} />}
          />
        </View>
        <View style={tw`gap-0.5 py-3 pl-3.5 pr-12`}>
          <Text numberOfLines={2} style={tw`type-heading`}>
            {map.name}
          </Text>
          <View style={tw`flex-row items-center gap-1`}>
            <MapPin size={15} color={accents.map.text} />
            <Text style={tw`type-secondary flex-1`}>{caption}</Text>
          </View>
        </View>
      </Touchable>
      <View style={[tw`absolute right-1 mt-3`, { top: previewHeight }]}>
        <IconButton icon={Ellipsis} label={`More actions for ${map.name}`} onPress={showMenu} />
      </View>
    </View>
  );
}
