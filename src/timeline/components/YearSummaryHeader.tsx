import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../domain/text';
import { findEraOfYear } from '../../domain/timeline/eras';
import type { YearSummary } from '../../domain/timeline/yearSummary';
import { StatStrip } from '../../shared/components/StatStrip';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { TimelineBand } from './TimelineBand';

interface YearSummaryHeaderProps {
  summary: YearSummary;
  year: number;
}

export function YearSummaryHeader({ summary, year }: YearSummaryHeaderProps): ReactElement {
  const { tw } = useTheme();
  const era = findEraOfYear(useWorld().eras, year);
  return (
    <View style={tw`gap-2.5`}>
      {era && (
        <TimelineBand
          title={era.name}
          detail={`year ${formatNumber(year - era.startYear + 1)} of the era`}
        />
      )}
      <StatStrip
        stats={[
          { label: 'Events', value: formatNumber(summary.events.length) },
          { label: 'Alive', value: formatNumber(summary.livingCharacters.length) },
          { label: 'Births', value: formatNumber(summary.birthCount) },
          { label: 'Deaths', value: formatNumber(summary.deathCount) },
        ]}
      />
    </View>
  );
}
