import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveRight from 'lucide-react-native/icons/move-right';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { joinDetails } from '../../domain/text';
import { Card } from '../../shared/components/Card';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useTheme } from '../../shared/theme/useTheme';
import type { ImportedRelationshipRow } from '../planning/importPlan';

/** Three columns leave no room for a whole word at a larger scale. */
const FONT_SCALE_LIMIT = 1.5;

function CharacterNode({ character }: { character: Entry }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 items-center gap-1`}>
      <EntryThumbnail entry={character} size={36} />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        style={tw`type-label max-w-full text-center`}
      >
        {character.name}
      </Text>
    </View>
  );
}

export function RelationshipPreviewCard({ row }: { row: ImportedRelationshipRow }): ReactElement {
  const { tw, colors } = useTheme();
  const { relationship, source, target } = row;
  const Arrow = relationship.directed ? MoveRight : MoveHorizontal;
  const pairText = relationship.directed
    ? `From ${source.name} to ${target.name}`
    : `${source.name} and ${target.name}, both ways`;
  return (
    <Card
      accessible
      role="img"
      aria-label={joinDetails([pairText, relationship.label])}
      style={tw`flex-row gap-1.5 px-2 py-2.5`}
    >
      <CharacterNode character={source} />
      <View style={tw`flex-1 items-center gap-1`}>
        <Arrow size={36} strokeWidth={1.3} color={colors.secondaryText} />
        <Text
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          style={tw`type-secondary max-w-full text-center`}
        >
          {relationship.label}
        </Text>
      </View>
      <CharacterNode character={target} />
    </Card>
  );
}
