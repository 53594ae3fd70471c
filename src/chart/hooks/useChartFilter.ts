import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import { findEntryOfType } from '../../domain/queries/entryQueries';
import type { Character } from '../../domain/schemas/entrySchemas';
import { useLastActiveValue } from '../../shared/hooks/useLastActiveValue';
import type { TabParams } from '../../shared/navigation/routes';
import { useWorldStore } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import type { ChartFilter } from '../utils/filterChart';

export interface ChartFilterState {
  filter: ChartFilter;
  focusCharacter: Character | undefined;
  setFocusCharacterId: (characterId: string | undefined) => void;
  setTags: (tags: string[]) => void;
}

/** Keeps the last year while the tab is hidden, so the slider of a map does not redraw the chart. */
function useVisibleYear(): number | null {
  const isFocused = useIsFocused();
  const selectedYear = useWorldStore((state) => state.selectedYear);
  const year = useLastActiveValue(selectedYear, isFocused);
  return useDeferredValue(year);
}

/** The focus is a route parameter, so that other screens can set it. */
export function useChartFilter(): ChartFilterState {
  const world = useWorld();
  const navigation = useNavigation<NavigationProp<TabParams, 'Chart'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Chart'>>();
  const year = useVisibleYear();
  const [tags, setTags] = useState<string[]>([]);
  const focusCharacter = findEntryOfType(world, 'character', params?.focusCharacterId ?? '');
  const focusCharacterId = focusCharacter?.id ?? null;
  return {
    filter: { year, tags, focusCharacterId },
    focusCharacter,
    setFocusCharacterId: (characterId) => navigation.setParams({ focusCharacterId: characterId }),
    setTags,
  };
}
