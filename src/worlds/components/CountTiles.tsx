import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import { countEntries } from '../../domain/queries/entryQueries';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { ColumnGrid } from '../../shared/layout/ColumnGrid';
import { useTileColumnCount } from '../../shared/layout/useTileColumnCount';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { CountTile } from './CountTile';

export function CountTiles(): ReactElement {
  const world = useWorld();
  const navigation = useAppNavigation();
  const columnCount = useTileColumnCount();
  const entryCounts = countEntries(world);
  return (
    <ColumnGrid columnCount={columnCount} canCellsGrow>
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
