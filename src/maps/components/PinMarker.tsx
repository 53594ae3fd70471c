import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatNumber } from '../../domain/text';
import type { YearState } from '../../domain/yearView/yearState';
import { useTheme } from '../../shared/theme/useTheme';
import { getActivationProps } from '../../shared/viewport/getActivationProps';
import {
  LABEL_FONT_SIZE,
  LABEL_PADDING,
  MAX_LABEL_FONT_SCALE,
  MAX_LABEL_WIDTH,
} from '../utils/layoutMarkers';
import type { PinnableEntry } from '../utils/pinnedEntries';
import { PinShape } from './PinShape';

const YEAR_STATE_SUFFIXES: Record<YearState, string> = {
  past: ', in the past',
  present: '',
  future: ', still to come',
};

interface PinMarkerProps {
  pinId: string;
  entry: PinnableEntry;
  pinCount: number;
  yearState: YearState;
  isSelected: boolean;
  hasLabel: boolean;
  /** Called by a screen reader. Touches go to the viewport. */
  onActivate: (pinId: string) => void;
}

/** The content of a `MarkerAnchor`: the pin, the count of its cluster and its label. */
export function PinMarker({
  pinId,
  entry,
  pinCount,
  yearState,
  isSelected,
  hasLabel,
  onActivate,
}: PinMarkerProps): ReactElement {
  const { tw } = useTheme();
  const isDimmed = yearState !== 'present';
  const otherCountText = pinCount > 1 ? formatNumber(pinCount - 1) : null;
  const clusterSuffix = otherCountText ? ` and ${otherCountText} more` : '';
  const description = `${entry.name} pin${clusterSuffix}${YEAR_STATE_SUFFIXES[yearState]}`;
  return (
    <>
      <View
        {...getActivationProps(description, () => onActivate(pinId))}
        aria-expanded={isSelected}
      >
        <PinShape entry={entry} isSelected={isSelected} isDimmed={isDimmed} />
      </View>
      {otherCountText !== null && (
        <View
          aria-hidden
          style={tw.style(
            'absolute left-1/2 rounded-full border border-card bg-foreground px-1.5',
            isSelected ? 'bottom-11 ml-2.5' : 'bottom-8.5 ml-1.5',
          )}
        >
          <Text allowFontScaling={false} style={tw`type-caption font-bold text-[11px] text-card`}>
            {`+${otherCountText}`}
          </Text>
        </View>
      )}
      {hasLabel && (
        <View
          aria-hidden
          style={[
            tw`absolute top-full mt-px rounded-full border border-outline bg-card py-px`,
            { maxWidth: MAX_LABEL_WIDTH, paddingHorizontal: LABEL_PADDING - 1 },
          ]}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={[
              tw.style('type-caption', !isDimmed && 'font-bold text-foreground'),
              { fontSize: LABEL_FONT_SIZE },
            ]}
          >
            {entry.name}
          </Text>
        </View>
      )}
    </>
  );
}
