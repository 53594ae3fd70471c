import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { describeMatch } from '../../domain/search/describeMatch';
import { HighlightedText } from '../components/HighlightedText';
import { Touchable } from '../components/Touchable';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';
import { EntryThumbnail } from './EntryThumbnail';

interface EntryCardProps {
  entry: Entry;
  /** Shown after the name, in the colour of the entry's type. */
  caption: string;
  /** The card highlights the matches of this query, and shows the summary without one. */
  query: string;
  onPress: () => void;
}

/** A row of an entry list or of search results. */
export function EntryCard({ entry, caption, query, onPress }: EntryCardProps): ReactElement {
  const { tw, colors } = useTheme();
  const { name, excerpt } = describeMatch(useWorld(), entry, query);
  const highlightStyle = tw.style(
    'bg-warning-fill font-bold',
    colors.isDark ? 'text-warning' : 'text-foreground',
  );
  return (
    <Touchable
      onPress={onPress}
      style={tw`surface grow flex-row items-center gap-3 rounded-card px-3 py-2.5`}
    >
      <EntryThumbnail entry={entry} size={54} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <HighlightedText
            segments={name}
            highlightStyle={highlightStyle}
            numberOfLines={2}
            style={tw`type-name max-w-full`}
          />
          {caption !== '' && (
            <Text
              numberOfLines={1}
              style={tw.style(`type-caption font-bold text-${entry.type}-text`)}
            >
              {caption}
            </Text>
          )}
        </View>
        {excerpt.length > 0 && (
          <HighlightedText
            segments={excerpt}
            highlightStyle={highlightStyle}
            numberOfLines={query === '' ? 1 : 2}
            style={tw`type-secondary`}
          />
        )}
      </View>
    </Touchable>
  );
}
