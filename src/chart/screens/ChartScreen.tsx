import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '../../shared/components/IconButton';
import { LoadingState } from '../../shared/components/LoadingState';
import { MenuButton } from '../../shared/layout/MenuButton';
import { Screen } from '../../shared/layout/Screen';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { RelationshipSheet } from '../../shared/relationships/RelationshipSheet';
import { useWorld } from '../../shared/state/useWorld';
import { ChartView } from '../components/ChartView';
import { EmptyChart } from '../components/EmptyChart';
import { RelationshipListSheet } from '../components/RelationshipListSheet';
import { useChartFilter } from '../hooks/useChartFilter';
import { useInitialArrangement } from '../hooks/useInitialArrangement';

const MIN_CHARACTER_COUNT = 2;

export function ChartScreen(): ReactElement {
  const hasChart = useWorld().characters.length >= MIN_CHARACTER_COUNT;
  const showOverlay = useOverlay();
  const isArranging = useInitialArrangement();
  const filterState = useChartFilter();
  const { filter, focusCharacter } = filterState;
  return (
    <Screen
      title="Relationships"
      left={<MenuButton />}
      right={
        hasChart && (
          <>
            <IconButton
              icon={List}
              label="Show as a list"
              onPress={() => showOverlay(<RelationshipListSheet filter={filter} />)}
            />
            <IconButton
              icon={Plus}
              label="Add relationship"
              onPress={() =>
                showOverlay(<RelationshipSheet sourceCharacterId={focusCharacter?.id} />)
              }
            />
          </>
        )
      }
    >
      {!hasChart && <EmptyChart />}
      {isArranging && <LoadingState label="Arranging the chart…" />}
      {hasChart && !isArranging && <ChartView filterState={filterState} />}
    </Screen>
  );
}
