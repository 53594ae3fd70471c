import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../shared/theme/useTheme';

/** Fills the area of a map image that does not load. */
export function MapPlaceholder({ iconSize }: { iconSize: number }): ReactElement {
  const { tw, accents } = useTheme();
  return (
    <View style={tw`flex-1 items-center justify-center bg-map-accent/20`}>
      <ImageOff size={iconSize} strokeWidth={1.5} color={accents.map.accent} />
    </View>
  );
}
