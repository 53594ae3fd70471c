import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Screen } from '../../shared/layout/Screen';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { describeImportedRows } from '../planning/describePlan';
import type { ImportPlan } from '../planning/importPlan';
import { PlanList } from './PlanList';
import { PlanSummary } from './PlanSummary';

const IMPORTED_LABEL = 'To add';

interface PreviewStepProps {
  plan: ImportPlan;
  isImporting: boolean;
  onImport: () => void;
}

export function PreviewStep({ plan, isImporting, onImport }: PreviewStepProps): ReactElement {
  const isEmpty = plan.importedRows.length === 0;
  const rowsText = describeImportedRows(plan);
  useAnnouncement(
    `Preview: ${rowsText} to add, ${formatCount(plan.report.length, 'row')} to check`,
  );
  return (
    <Screen title="Preview">
      <PlanList
        plan={plan}
        initialTab={isEmpty ? 'report' : 'importedRows'}
        importedLabel={IMPORTED_LABEL}
      >
        <PlanSummary plan={plan} importedLabel={IMPORTED_LABEL} />
        {isEmpty && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message="Every row is skipped. Go back to change your choices or the file."
          />
        )}
      </PlanList>
      <ScreenFooter>
        <Button
          label={isEmpty ? 'Nothing to import' : `Import ${rowsText}`}
          variant="primary"
          isDisabled={isEmpty}
          isBusy={isImporting}
          onPress={onImport}
        />
      </ScreenFooter>
    </Screen>
  );
}
