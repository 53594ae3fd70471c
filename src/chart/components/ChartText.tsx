import type { ReactElement } from 'react';
import { Text, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { CHART_FONT_SIZE } from '../../domain/chart/chartMetrics';
import type { Point } from '../../domain/geometry';
import { useTheme } from '../../shared/theme/useTheme';

interface ChartTextProps extends ViewProps {
  text: string;
  /** `center` and `maxWidth` are in dp, within the parent. */
  center: Point;
  maxWidth: number;
  /** The factor for the font size, `height` and `padding`. */
  zoom: number;
  height: number;
  padding: number;
  color: string;
  style: StyleProp<ViewStyle>;
}

/** One line of text on a pill. It follows the chart's zoom instead of the system's text size. */
export function ChartText({
  text,
  center,
  maxWidth,
  zoom,
  height,
  padding,
  color,
  style,
  ...pillProps
}: ChartTextProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`absolute items-center`,
        { left: center.x - maxWidth / 2, top: center.y - (height * zoom) / 2, width: maxWidth },
      ]}
    >
      <View
        {...pillProps}
        style={[
          tw`max-w-full justify-center rounded-full`,
          { height: height * zoom, paddingHorizontal: padding * zoom },
          style,
        ]}
      >
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[tw`font-bold`, { color, fontSize: CHART_FONT_SIZE * zoom }]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}
