import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listEraPeriods } from '../../domain/timeline/eras';
import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { FloatingAddButton } from '../../shared/components/FloatingAddButton';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { Screen } from '../../shared/layout/Screen';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { EraRow } from '../components/EraRow';
import { EraSheet } from '../components/EraSheet';

export function ErasScreen(): ReactElement {
  const eraPeriods = listEraPeriods(useWorld().eras);
  const showOverlay = useOverlay();

  function showNewEraSheet(): void {
    showOverlay(<EraSheet />);
  }

  if (eraPeriods.length === 0) {
    return (
      <Screen title="Eras">
        <EmptyPage
          illustration={
            <CardFan
              left="event"
              center={{ icon: Hourglass, accent: 'organisation' }}
              right="location"
            />
          }
          title="No eras yet"
          message="Name the ages of your history. Each one becomes a band on the timeline that you can jump to."
        >
          <Button label="Add era" icon={Plus} variant="primary" onPress={showNewEraSheet} />
        </EmptyPage>
      </Screen>
    );
  }
  return (
    <Screen title="Eras">
      <VirtualList
        hasFloatingButton
        data={eraPeriods}
        keyExtractor={({ era }) => era.id}
        renderItem={({ item }) => (
          <EraRow {...item} onPress={() => showOverlay(<EraSheet era={item.era} />)} />
        )}
      />
      <FloatingAddButton label="Add era" onPress={showNewEraSheet} />
    </Screen>
  );
}
