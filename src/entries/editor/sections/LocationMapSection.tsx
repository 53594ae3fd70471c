import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { findMap } from '../../../domain/queries/mapQueries';
import { CardList } from '../../../shared/components/CardList';
import { Section } from '../../../shared/components/Section';
import { MapThumbnail } from '../../../shared/images/MapThumbnail';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useWorld } from '../../../shared/state/useWorld';
import { RemovableRow } from '../../components/RemovableRow';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import { MapPickerSheet } from './MapPickerSheet';

export function LocationMapSection({ form }: SectionProps): ReactElement {
  const world = useWorld();
  const showOverlay = useOverlay();
  const mapId = useWatch({ control: form.control, name: 'mapId' });
  const map = mapId === null ? undefined : findMap(world, mapId);
  const changeMap = (newMapId: string | null): void => form.setValue('mapId', newMapId, MARK_DIRTY);
  const actionLabel = map ? 'Change' : 'Choose';
  return (
    <Section
      icon={MapIcon}
      title="Its own map"
      action={{
        label: actionLabel,
        accessibleName: `${actionLabel} map`,
        onPress: () => showOverlay(<MapPickerSheet onSelect={changeMap} />),
      }}
    >
      {map && (
        <CardList>
          <RemovableRow
            title={map.name}
            subtitle="Opens from this location’s pin"
            leading={<MapThumbnail map={map} />}
            onRemove={() => changeMap(null)}
          />
        </CardList>
      )}
    </Section>
  );
}
