import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getInitials } from '../../shared/images/getInitials';
import { getCoverGradient } from '../../shared/theme/coverGradients';
import { useTheme } from '../../shared/theme/useTheme';

const RIDGE_PATHS = [
  'M0 46L42 22L78 40L128 8L176 42L214 28L262 48L318 12L360 36L400 20V100H0Z',
  'M0 66L56 44L104 64L158 48L212 70L276 42L334 66L400 50V100H0Z',
  'M0 84Q70 64 150 82T290 80T400 76V100H0Z',
];

/** The cover of a world without an image: its initial above three mountain ridges. */
export function GeneratedCover({ id, name }: { id: string; name: string }): ReactElement {
  const { tw } = useTheme();
  const gradient = getCoverGradient(id);
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      style={tw`flex-1 items-center justify-center pb-8`}
    >
      <View style={tw`absolute inset-x-0 bottom-0 h-1/2`}>
        <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
          {RIDGE_PATHS.map((path) => (
            <Path key={path} d={path} fill={gradient[0]} fillOpacity={0.45} />
          ))}
        </Svg>
      </View>
      <View
        style={tw`size-18 items-center justify-center rounded-full border-2 border-on-image/40 bg-black/20`}
      >
        <Text allowFontScaling={false} style={tw`font-extrabold text-[34px] text-on-image`}>
          {getInitials(name, 1)}
        </Text>
      </View>
    </LinearGradient>
  );
}
