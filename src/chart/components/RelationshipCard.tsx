import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatPeriod, getConnectionPeriod } from '../../domain/years';
import { Touchable } from '../../shared/components/Touchable';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { RelationshipPill } from '../../shared/relationships/RelationshipPill';
import { RelationshipSheet } from '../../shared/relationships/RelationshipSheet';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { describeRelationship } from '../utils/chartDescriptions';
import type { RelationshipRowData } from '../utils/relationshipRows';

export function RelationshipCard({
  relationship,
  source,
  target,
}: RelationshipRowData): ReactElement {
  const { tw } = useTheme();
  const { yearLabel } = useWorld();
  const showOverlay = useOverlay();
  return (
    <Touchable
      aria-label={describeRelationship(relationship, source, target)}
      onPress={() => showOverlay(<RelationshipSheet relationship={relationship} />)}
      style={tw`surface flex-row items-center gap-3 rounded-card px-3 py-2.5`}
    >
      <View style={tw`flex-row items-center`}>
        <EntryThumbnail entry={source} size={40} />
        <View style={tw`-ml-3 rounded-full bg-card p-0.5`}>
          <EntryThumbnail entry={target} size={40} />
        </View>
      </View>
      <View style={tw`flex-1 gap-1`}>
        <Text numberOfLines={3} style={tw`type-name`}>
          {source.name}
          <Text style={tw`font-regular text-secondary`}>
            {relationship.directed ? ' to ' : ' and '}
          </Text>
          {target.name}
        </Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <RelationshipPill label={relationship.label || 'No label'} color={relationship.color} />
          <Text style={tw`type-caption`}>
            {formatPeriod(getConnectionPeriod(relationship), yearLabel)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
