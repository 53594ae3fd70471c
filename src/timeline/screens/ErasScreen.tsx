import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listEraPeriods } from '../../domain/timeline/eras';
import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { FloatingAddButton } from '../../shared/components/FloatingAddButton';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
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
        <ScreenScrollView>
          <EmptyState
            illustration={
              <CardFan
                left={{ icon: ENTRY_ICONS.event, accent: 'event' }}
                center={{ icon: Hourglass, accent: 'organisation' }}
                right={{ icon: ENTRY_ICONS.location, accent: 'location' }}
              />
            }
            title="No eras yet"
            message="Name the ages of your history. Each one becomes a band on the timeline that you can jump to."
          >
            <Button label="Add era" icon={Plus} variant="primary" onPress={showNewEraSheet} />
          </EmptyState>
        </ScreenScrollView>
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
