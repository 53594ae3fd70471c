import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { RelationshipConnection } from '../../../domain/queries/entryConnections';
import { getRelationshipColorName } from '../../../domain/relationshipColors';
import { Touchable } from '../../../shared/components/Touchable';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { useIsLargeText } from '../../../shared/layout/useIsLargeText';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { RelationshipPill } from '../../../shared/relationships/RelationshipPill';
import { RelationshipSheet } from '../../../shared/relationships/RelationshipSheet';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useTheme } from '../../../shared/theme/useTheme';

/** The other character, which opens their detail screen, and the label, which opens its editor. */
export function RelationshipRow({
  connection,
}: {
  connection: RelationshipConnection;
}): ReactElement {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const isStacked = useIsLargeText();
  const { entry, detail, relationship } = connection;
  const label = relationship.label || 'no label';
  const colorName = getRelationshipColorName(relationship.color);
  return (
    <View style={tw.style('px-3', isStacked ? 'pb-1' : 'flex-row items-center gap-2')}>
      <Touchable
        style={tw.style('flex-row items-center gap-3 py-2.5', !isStacked && 'flex-1')}
        onPress={() => navigation.push('EntryDetail', { entryId: entry.id })}
      >
        <EntryThumbnail entry={entry} />
        <View style={tw`flex-1`}>
          <Text numberOfLines={2} style={tw`type-name text-left`}>
            {entry.name}
          </Text>
          <Text numberOfLines={2} style={tw`type-caption`}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={`${label}, ${colorName}. Change relationship with ${entry.name}`}
        style={tw.style('min-h-11 flex-row items-center', isStacked ? 'pl-14' : 'max-w-2/5')}
        onPress={() => showOverlay(<RelationshipSheet relationship={relationship} />)}
      >
        <RelationshipPill label={label} color={relationship.color} />
      </Touchable>
    </View>
  );
}
