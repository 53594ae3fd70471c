import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Rect } from '../../domain/geometry';

interface SceneSvgProps extends PropsWithChildren {
  rect: Rect;
  scale: number;
}

/** An Svg that covers `rect` of the chart. Its `children` use chart coordinates. */
export function SceneSvg({ rect, scale, children }: SceneSvgProps): ReactElement {
  const { x, y, width, height } = rect;
  return (
    <View aria-hidden style={{ position: 'absolute', left: x * scale, top: y * scale }}>
      <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}
