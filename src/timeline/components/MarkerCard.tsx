import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { joinDetails } from '../../domain/text';
import type { MarkerText } from '../../domain/timeline/describeMarker';
import type { TimelineEntry } from '../../domain/timeline/markers';
import { Touchable } from '../../shared/components/Touchable';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { useAppNavigation } from '../../shared/state/appContext';
import { useTheme } from '../../shared/theme/useTheme';

interface MarkerCardProps extends MarkerText {
  entry: TimelineEntry;
  /** For screen readers, because the rail shows the year only beside its first marker. */
  yearText?: string;
}

/** Prevents a line break before the number that ends `text`, as in "aged 18". */
function attachLastNumber(text: string): string {
  return text.replace(/ (?=\d+$)/, '\u00A0');
}

/** A card that opens the detail screen of `entry`. */
export function MarkerCard({ entry, label, detail, yearText = '' }: MarkerCardProps): ReactElement {
  const { tw } = useTheme();
  const { push } = useAppNavigation();
  const showsSummary = useIsWideScreen() && entry.summary !== '';
  return (
    <Touchable
      aria-label={joinDetails([entry.name, yearText, label, detail])}
      onPress={() => push('EntryDetail', { entryId: entry.id })}
      style={tw.style(
        'surface flex-row items-center gap-2.5 rounded-card px-2.5 py-2',
        entry.type === 'event' && 'border-event-border bg-event-fill',
      )}
    >
      <EntryThumbnail entry={entry} size={42} />
      <View style={tw`flex-1 items-start`}>
        <Text numberOfLines={3} style={tw`type-name max-w-full`}>
          {entry.name}
        </Text>
        <Text style={tw`type-caption max-w-full`}>
          <Text style={tw.style(`font-bold text-${entry.type}-text`)}>{label}</Text>
          {detail !== '' && ` · ${attachLastNumber(detail)}`}
        </Text>
      </View>
      {showsSummary && (
        <Text numberOfLines={2} style={tw`type-secondary w-70 pr-1`}>
          {entry.summary}
        </Text>
      )}
    </Touchable>
  );
}
