import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import type { TextSegment } from '../../domain/excerpts';

interface HighlightedTextProps extends TextProps {
  segments: readonly TextSegment[];
  highlightStyle: StyleProp<TextStyle>;
}

export function HighlightedText({
  segments,
  highlightStyle,
  ...textProps
}: HighlightedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {segments.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text key={index} style={highlightStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
