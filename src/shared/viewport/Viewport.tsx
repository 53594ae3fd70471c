import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { GestureSurface, type ViewportProps } from './GestureSurface';

/**
 * An area that pans and zooms, with the accessible name `label`. It fills its parent. `children`
 * are layers, which receive no touches: presses and drags are resolved against `targets`.
 */
export function Viewport({
  label,
  ...surfaceProps
}: ViewportProps & { label: string }): ReactElement {
  const { tw } = useTheme();
  const { limits, setViewportSize } = surfaceProps.viewport;
  return (
    <View
      role="group"
      aria-label={label}
      style={tw`flex-1 overflow-hidden`}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewportSize({ width: layout.width, height: layout.height })
      }
    >
      {limits && <GestureSurface {...surfaceProps} limits={limits} />}
    </View>
  );
}
