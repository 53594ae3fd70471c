import Ban from 'lucide-react-native/icons/ban';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { formatNumber } from '../../domain/text';
import { Banner } from '../../shared/components/Banner';
import { StatStrip } from '../../shared/components/StatStrip';
import { describeExtraRecords, describeOmissions } from '../planning/describePlan';
import type { ImportPlan } from '../planning/importPlan';
import { countOutcome } from '../planning/rowReport';

interface PlanSummaryProps {
  plan: ImportPlan;
  /** The label of the count of imported rows. */
  importedLabel: string;
}

export function PlanSummary({ plan, importedLabel }: PlanSummaryProps): ReactElement {
  const extraRecordsText = describeExtraRecords(plan);
  const omissionsText = describeOmissions(plan.mapping);
  return (
    <>
      <StatStrip
        stats={[
          { label: importedLabel, value: formatNumber(plan.importedRows.length) },
          { label: 'Adjusted', value: formatNumber(countOutcome(plan.report, 'adjusted')) },
          { label: 'Skipped', value: formatNumber(countOutcome(plan.report, 'skipped')) },
        ]}
      />
      {extraRecordsText !== null && <Banner icon={Link} message={extraRecordsText} />}
      {omissionsText !== null && <Banner icon={Ban} tone="warning" message={omissionsText} />}
    </>
  );
}
