import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { findMap } from '../../domain/queries/mapQueries';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { Card } from '../../shared/components/Card';
import { IconButton } from '../../shared/components/IconButton';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { COMPACT_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import type { PinCluster } from '../utils/clusterPins';
import type { PinnedEntry } from '../utils/pinnedEntries';
import { PinnedEntryCaption } from './PinnedEntryCaption';
import { PinPager } from './PinPager';

/** A longer note scrolls, so that the card leaves the map visible. */
const MAX_BODY_HEIGHT = 176;

interface PinCardProps {
  pinnedEntry: PinnedEntry;
  /** The cluster that contains `pinnedEntry`. */
  cluster: PinCluster;
  onSelect: (pinId: string | null) => void;
  onEdit: () => void;
}

export function PinCard({ pinnedEntry, cluster, onSelect, onEdit }: PinCardProps): ReactElement {
  const { pin, entry } = pinnedEntry;
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const world = useWorld();
  const navigation = useAppNavigation();
  const ownMapId = entry.type === 'location' && entry.mapId !== pin.mapId ? entry.mapId : null;
  const ownMap = ownMapId === null ? undefined : findMap(world, ownMapId);
  useAnnouncement(`${entry.name} selected`);

  return (
    <Card role="group" aria-label="Selected pin" style={tw`floating shrink`}>
      <ScrollView
        key={pin.id}
        alwaysBounceVertical={false}
        style={{ maxHeight: MAX_BODY_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT) }}
        contentContainerStyle={tw`gap-2.5`}
      >
        <View style={tw`flex-row items-center gap-2.5`}>
          <EntryThumbnail entry={entry} size={50} />
          <View style={tw`flex-1`}>
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={tw`type-heading text-[17px]`}
            >
              {entry.name}
            </Text>
            <PinnedEntryCaption entry={entry} />
          </View>
          <IconButton icon={X} label="Close" variant="subtle" onPress={() => onSelect(null)} />
        </View>
        {pin.note !== '' && (
          <Text
            selectable
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={tw`type-body text-[15px] leading-[21px]`}
          >
            {pin.note}
          </Text>
        )}
        {ownMap && (
          <Banner
            icon={MapIcon}
            message={`Open map: ${ownMap.name}`}
            onPress={() => navigation.push('MapView', { mapId: ownMap.id })}
          />
        )}
      </ScrollView>
      <ButtonRow>
        <Button label="Edit pin" onPress={onEdit} />
        <Button
          label={`Open ${ENTRY_TYPE_DEFINITIONS[entry.type].label.toLowerCase()}`}
          variant="primary"
          onPress={() => navigation.push('EntryDetail', { entryId: entry.id })}
        />
      </ButtonRow>
      {cluster.length > 1 && (
        <PinPager cluster={cluster} selectedPinId={pin.id} onSelect={onSelect} />
      )}
    </Card>
  );
}
