import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCoverGradient } from '../../shared/theme/coverGradients';
import { useTheme } from '../../shared/theme/useTheme';

const RIDGE_PATHS = [
  'M0 46L42 22L78 40L128 8L176 42L214 28L262 48L318 12L360 36L400 20V100H0Z',
  'M0 66L56 44L104 64L158 48L212 70L276 42L334 66L400 50V100H0Z',
  'M0 84Q70 64 150 82T290 80T400 76V100H0Z',
];

interface GeneratedCoverProps {
  worldId: string;
  /** Null where the world's name is displayed on the cover. */
  initial: string | null;
}

/** The cover of a world without an image: its initial in a moon above three mountain ridges. */
export function GeneratedCover({ worldId, initial }: GeneratedCoverProps): ReactElement {
  const { tw } = useTheme();
  const gradient = getCoverGradient(worldId);
  const [darkestColor] = gradient;
  return (
    <LinearGradient aria-hidden colors={gradient} style={tw`flex-1 items-center justify-center`}>
      {initial !== null && (
        <View style={tw`mb-10 rounded-full bg-on-image/15 p-2.5`}>
          <View style={tw`size-16 items-center justify-center rounded-full bg-on-image/90`}>
            <Text
              allowFontScaling={false}
              style={[tw`font-extrabold text-[32px]`, { color: darkestColor }]}
            >
              {initial}
            </Text>
          </View>
        </View>
      )}
      <View style={tw`absolute inset-x-0 bottom-0 h-1/2`}>
        <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
          {RIDGE_PATHS.map((path) => (
            <Path key={path} d={path} fill={darkestColor} fillOpacity={0.5} />
          ))}
        </Svg>
      </View>
    </LinearGradient>
  );
}
