import { useNavigationState } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { findMap } from '../../domain/queries/mapQueries';
import { IconBadge } from '../../shared/components/IconBadge';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { Screen } from '../../shared/layout/Screen';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useWorld } from '../../shared/state/useWorld';
import { MapView } from '../components/MapView';

export function MapViewScreen({ route }: StackScreenProps<'MapView'>): ReactElement {
  const { mapId, pinId = null } = route.params;
  const map = findMap(useWorld(), mapId);
  const isAboveHub = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === route.key);
    return routes[index - 1]?.name === 'WorldHub';
  });

  if (!map) {
    return (
      <Screen title="Map">
        <EmptyPage
          illustration={<IconBadge icon={MapIcon} size={64} />}
          title="This map was deleted"
          message="You can bring it back from Recently deleted."
        />
      </Screen>
    );
  }
  return <MapView map={map} initialPinId={pinId} backLabel={isAboveHub ? 'Maps' : 'Back'} />;
}
