import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Screen } from '../../shared/layout/Screen';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { showToast } from '../../shared/overlay/showToast';
import { useAppNavigation } from '../../shared/state/appContext';
import { describeImportedRows } from '../planning/describePlan';
import type { ImportPlan } from '../planning/importPlan';
import { getRowTypeAccent } from '../utils/importAppearance';
import { PlanList } from './PlanList';
import { PlanSummary } from './PlanSummary';
import { ResultCard } from './ResultCard';

const IMPORTED_LABEL = 'Added';

interface ResultStepProps {
  plan: ImportPlan;
  isUndoing: boolean;
  onUndo: () => void;
}

export function ResultStep({ plan, isUndoing, onUndo }: ResultStepProps): ReactElement {
  const navigation = useAppNavigation();
  const { rowType } = plan.mapping;
  const title = `${describeImportedRows(plan)} imported`;
  useAnnouncement(title);

  function showImportedRows(): void {
    if (rowType === 'relationship') {
      // The chart is a tab below this screen, so Undo moves to a toast.
      navigation.popToTab({ screen: 'Chart' });
      showToast({ message: title, action: { label: 'Undo', onPress: onUndo } });
    } else {
      navigation.push('EntryList', { type: rowType });
    }
  }

  return (
    <Screen title="Import">
      <PlanList
        plan={plan}
        initialTab={plan.report.length > 0 ? 'report' : 'importedRows'}
        importedLabel={IMPORTED_LABEL}
      >
        <ResultCard
          title={title}
          actionLabel={rowType === 'relationship' ? 'Open the chart' : 'Open the list'}
          accent={getRowTypeAccent(rowType)}
          onPress={showImportedRows}
        />
        <PlanSummary plan={plan} importedLabel={IMPORTED_LABEL} />
      </PlanList>
      <ScreenFooter>
        <Button label="Undo import" icon={Undo2} isBusy={isUndoing} onPress={onUndo} />
        <Button label="Done" variant="primary" isDisabled={isUndoing} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
