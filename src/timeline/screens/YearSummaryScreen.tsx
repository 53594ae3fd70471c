import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapIcon from 'lucide-react-native/icons/map';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getYearSummary } from '../../domain/timeline/yearSummary';
import { formatYear } from '../../domain/years';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { IconBadge } from '../../shared/components/IconBadge';
import { HubButton } from '../../shared/layout/HubButton';
import { Screen } from '../../shared/layout/Screen';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { VirtualList } from '../../shared/layout/VirtualList';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useAppNavigation, useWorldStore } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { YearSummaryHeader } from '../components/YearSummaryHeader';
import { YearSummaryRow } from '../components/YearSummaryRow';
import { listSummaryRows } from '../utils/summaryRows';

export function YearSummaryScreen({ route }: StackScreenProps<'YearSummary'>): ReactElement {
  const { year } = route.params;
  const { tw } = useTheme();
  const world = useWorld();
  const selectYear = useWorldStore((state) => state.selectYear);
  const { popToTab } = useAppNavigation();
  const [expandedGroupIds, setExpandedGroupIds] = useState<string[]>([]);
  const summary = getYearSummary(world, year);

  function expandGroup(groupId: string): void {
    setExpandedGroupIds((groupIds) => [...groupIds, groupId]);
  }

  function showYearInTab(screen: 'Chart' | 'Maps'): void {
    selectYear(year);
    popToTab({ screen });
  }

  return (
    <Screen title={`Year ${formatYear(year, world.yearLabel)}`} right={<HubButton />}>
      <VirtualList
        data={listSummaryRows(summary, expandedGroupIds)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <YearSummaryRow row={item} year={year} onExpand={expandGroup} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={<YearSummaryHeader summary={summary} year={year} />}
        ListEmptyComponent={
          <View style={tw`pt-12`}>
            <EmptyState
              illustration={<IconBadge icon={CalendarOff} size={64} />}
              title="A quiet year"
              message="No event, life or organisation reaches this year yet."
            />
          </View>
        }
      />
      <ScreenFooter>
        {world.maps.length > 0 && (
          <Button
            label="Maps"
            accessibleName="See on maps"
            icon={MapIcon}
            onPress={() => showYearInTab('Maps')}
          />
        )}
        <Button
          label="See on chart"
          icon={Waypoints}
          variant="primary"
          onPress={() => showYearInTab('Chart')}
        />
      </ScreenFooter>
    </Screen>
  );
}
