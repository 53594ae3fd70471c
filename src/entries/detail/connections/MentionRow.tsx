import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getMentionExcerpt } from '../../../domain/mentions/mentionedIn';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { HighlightedText } from '../../../shared/components/HighlightedText';
import { Touchable } from '../../../shared/components/Touchable';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { useTheme } from '../../../shared/theme/useTheme';

interface MentionRowProps {
  source: Entry;
  targetId: string;
}

export function MentionRow({ source, targetId }: MentionRowProps): ReactElement {
  const { tw, colors } = useTheme();
  const navigation = useAppNavigation();
  const excerpt = getMentionExcerpt(useWorld(), source, targetId);
  return (
    <Touchable
      style={tw`flex-row items-center gap-3 px-3 py-2.5`}
      onPress={() => navigation.push('EntryDetail', { entryId: source.id })}
    >
      <EntryThumbnail entry={source} />
      <View style={tw`flex-1`}>
        <Text numberOfLines={2} style={tw`type-name text-left`}>
          {source.name}
        </Text>
        <HighlightedText
          segments={excerpt}
          highlightStyle={tw`font-bold text-foreground`}
          numberOfLines={2}
          style={tw`type-caption`}
        />
      </View>
      <ChevronRight size={18} color={colors.secondaryText} />
    </Touchable>
  );
}
