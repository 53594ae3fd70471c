import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import { countEntries } from '../../domain/queries/entryQueries';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { ColumnGrid } from '../../shared/layout/ColumnGrid';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { CountTile } from './CountTile';

export function CountTiles(): ReactElement {
  const world = useWorld();
  const navigation = useAppNavigation();
  const isWideScreen = useIsWideScreen();
  const entryCounts = countEntries(world);
  return (
    <ColumnGrid columnCount={isWideScreen ? 3 : 2} canCellsGrow>
      {ENTRY_TYPES.map((type) => (
        <CountTile
          key={type}
          label={ENTRY_TYPE_DEFINITIONS[type].pluralLabel}
          count={entryCounts[type]}
          icon={ENTRY_ICONS[type]}
          accent={type}
          onPress={() => navigation.push('EntryList', { type })}
        />
      ))}
      <CountTile
        label="Maps"
        count={world.maps.length}
        icon={MapIcon}
        accent="map"
        onPress={() => navigation.popToTab({ screen: 'Maps' })}
      />
    </ColumnGrid>
  );
}
