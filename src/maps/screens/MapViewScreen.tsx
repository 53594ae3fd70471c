import { useNavigationState } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { findMap } from '../../domain/queries/mapQueries';
import { EmptyState } from '../../shared/components/EmptyState';
import { IconBadge } from '../../shared/components/IconBadge';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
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
        <ScreenScrollView>
          <EmptyState
            illustration={<IconBadge icon={MapIcon} size={64} />}
            title="This map was deleted"
            message="You can bring it back from Recently deleted."
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return <MapView map={map} initialPinId={pinId} backLabel={isAboveHub ? 'Maps' : 'Back'} />;
}
