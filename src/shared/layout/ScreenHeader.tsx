import { useState, type ReactElement, type ReactNode } from 'react';
import { Text, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { BackButton } from './BackButton';
import { BAR_FONT_SCALE_LIMIT } from './fontScaleLimits';
import { MIN_REGULAR_WIDTH } from './useWidthClass';

export interface ScreenHeaderProps {
  title?: string;
  isTitleLarge?: boolean;
  /** Defaults to a `BackButton`. */
  left?: ReactNode;
  right?: ReactNode;
}

/** Pads the narrower side so that the title is centred, and shrinks before the title does. */
function getSpacerStyle(sideWidth: number, oppositeWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 10_000, flexBasis: Math.max(0, oppositeWidth - sideWidth) };
}

export function ScreenHeader({
  title,
  isTitleLarge = false,
  left,
  right,
}: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_WIDTH * Math.min(fontScale, BAR_FONT_SCALE_LIMIT);
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  return (
    <View style={tw`min-h-13 flex-row items-center px-1.5`}>
      <View onLayout={(event) => setLeftWidth(event.nativeEvent.layout.width)}>
        {left === undefined ? <BackButton /> : left}
      </View>
      <View style={getSpacerStyle(leftWidth, rightWidth)} />
      {Boolean(title) && (
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={tw.style(
            'shrink',
            isNarrow ? 'type-heading' : 'type-title',
            isTitleLarge && 'type-display',
          )}
        >
          {title}
        </Text>
      )}
      <View style={getSpacerStyle(rightWidth, leftWidth)} />
      <View
        style={tw`flex-row items-center`}
        onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}
