import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../shared/theme/useTheme';
import type { Camera } from '../../shared/viewport/camera';

const DOT_SPACING = 18;
const DOT_DIAMETER = 1.7;
/** With round caps, a dash of almost no length is a dot. */
const DASH_LENGTH = 0.1;

/** The background. It is drawn once, and follows `camera` by wrapping its transform. */
export function DotGrid({ camera }: { camera: SharedValue<Camera> }): ReactElement {
  const { tw, colors } = useTheme();
  const window = useWindowDimensions();
  const width = window.width + 2 * DOT_SPACING;
  const height = window.height + 2 * DOT_SPACING;
  const rows = Array.from(
    { length: Math.ceil(height / DOT_SPACING) },
    (_, rowIndex) => `M0 ${rowIndex * DOT_SPACING}H${width}`,
  );

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    const gridScale = scale / 2 ** Math.floor(Math.log2(scale));
    const spacing = DOT_SPACING * gridScale;
    return {
      transform: [
        { translateX: (x % spacing) - spacing },
        { translateY: (y % spacing) - spacing },
        { scale: gridScale },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[tw`absolute left-0 top-0`, { transformOrigin: 'left top' }, cameraStyle]}
    >
      <Svg width={width} height={height}>
        <Path
          d={rows.join('')}
          stroke={colors.border}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
          strokeDasharray={[DASH_LENGTH, DOT_SPACING - DASH_LENGTH]}
        />
      </Svg>
    </Animated.View>
  );
}
