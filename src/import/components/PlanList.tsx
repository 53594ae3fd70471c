import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber, joinDetails } from '../../domain/text';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useTheme } from '../../shared/theme/useTheme';
import type { ImportedRow, ImportPlan } from '../planning/importPlan';
import type { ReportedRow } from '../planning/rowReport';
import { EntryPreviewCard } from './EntryPreviewCard';
import { RelationshipPreviewCard } from './RelationshipPreviewCard';
import { ReportedRowCard } from './ReportedRowCard';

type PlanTab = 'importedRows' | 'report';
type PlanRow = ImportedRow | ReportedRow;

interface PlanListProps {
  plan: ImportPlan;
  initialTab: PlanTab;
  /** The label of the tab of imported rows. */
  importedLabel: string;
  /** The content above the rows. */
  children: ReactNode;
}

function PlanRowCard({ row }: { row: PlanRow }): ReactElement {
  if ('outcome' in row) {
    return <ReportedRowCard row={row} />;
  }
  return row.kind === 'entry' ? (
    <EntryPreviewCard row={row} />
  ) : (
    <RelationshipPreviewCard row={row} />
  );
}

/** Lists the imported rows or the row report, with tabs when the plan has both. */
export function PlanList({
  plan,
  initialTab,
  importedLabel,
  children,
}: PlanListProps): ReactElement {
  const { tw } = useTheme();
  const [tab, setTab] = useState(initialTab);
  const { importedRows, report } = plan;
  const tabs = [
    {
      value: 'importedRows',
      label: joinDetails([importedLabel, formatNumber(importedRows.length)]),
    },
    { value: 'report', label: joinDetails(['To check', formatNumber(report.length)]) },
  ] as const;
  return (
    <VirtualList<PlanRow>
      data={plan[tab]}
      ListHeaderComponent={
        <View style={tw`gap-2.5 pb-2.5`}>
          {children}
          {importedRows.length > 0 && report.length > 0 && (
            <SegmentedControl label="Rows to show" options={tabs} value={tab} onChange={setTab} />
          )}
        </View>
      }
      renderItem={({ item: row }) => <PlanRowCard row={row} />}
    />
  );
}
