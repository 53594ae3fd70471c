import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '../../shared/components/SectionHeading';
import { TextButton } from '../../shared/components/TextButton';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { useTheme } from '../../shared/theme/useTheme';
import { describeSummaryRow, type SummaryRow } from '../utils/summaryRows';
import { MarkerCard } from './MarkerCard';

interface YearSummaryRowProps {
  row: SummaryRow;
  year: number;
  onExpand: (groupId: string) => void;
}

export function YearSummaryRow({ row, year, onExpand }: YearSummaryRowProps): ReactElement {
  const { tw } = useTheme();
  switch (row.kind) {
    case 'heading':
      return (
        <View style={tw`-mb-1.5 pt-2`}>
          <SectionHeading icon={ENTRY_ICONS[row.type]} title={row.title} />
        </View>
      );
    case 'expander':
      return <TextButton label={row.label} onPress={() => onExpand(row.groupId)} />;
    default:
      return (
        <View
          style={tw.style(
            'pt-1.5',
            row.kind === 'member' && 'ml-7.5 border-l-2 border-organisation-border pl-3',
          )}
        >
          <MarkerCard entry={row.entry} {...describeSummaryRow(row, year)} />
        </View>
      );
  }
}
