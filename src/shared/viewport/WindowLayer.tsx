import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { RenderWindow } from './renderWindow';

/**
 * A child of `ContentLayer` whose `children` are positioned in window coordinates, so that they are
 * unscaled and sharp while the camera rests. Its transform is the inverse of the window's camera
 * and is committed together with `children`, so a redraw cannot produce a mismatched frame.
 */
export function WindowLayer({
  renderWindow,
  children,
}: PropsWithChildren<{ renderWindow: RenderWindow }>): ReactElement {
  const { camera, size, contentRect } = renderWindow;
  return (
    <View
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        ...size,
        transformOrigin: 'left top',
        transform: [
          { translateX: contentRect.x },
          { translateY: contentRect.y },
          { scale: 1 / camera.scale },
        ],
      }}
    >
      {children}
    </View>
  );
}
