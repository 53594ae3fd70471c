import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../shared/navigation/routes';
import { FileStep } from '../components/FileStep';
import { MappingStep } from '../components/MappingStep';
import { MatchesStep } from '../components/MatchesStep';
import { PreviewStep } from '../components/PreviewStep';
import { ResultStep } from '../components/ResultStep';
import { useImportFlow } from '../hooks/useImportFlow';

export function SpreadsheetImportScreen({
  route,
}: StackScreenProps<'SpreadsheetImport'>): ReactElement {
  const initialType = route.params.type ?? 'character';
  const flow = useImportFlow(initialType);
  const { step } = flow;

  switch (step.name) {
    case 'file':
      return <FileStep type={initialType} onChooseFile={flow.chooseFile} />;
    case 'mapping':
      return (
        <MappingStep
          fileName={step.fileName}
          mapping={step.mapping}
          onChange={(mapping) => flow.setStep({ ...step, mapping })}
          onChooseFile={flow.chooseFile}
          onContinue={() => flow.confirmMapping(step.mapping)}
        />
      );
    case 'matches':
      return (
        <MatchesStep
          matches={step.matches}
          addedRowNumbers={step.addedRowNumbers}
          onChange={(addedRowNumbers) => flow.setStep({ ...step, addedRowNumbers })}
          onContinue={() => flow.confirmMatches(step.mapping, step.addedRowNumbers)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          plan={step.plan}
          isImporting={flow.isSaving}
          onImport={() => flow.commitPlan(step.plan, step.previous)}
        />
      );
    case 'result':
      return (
        <ResultStep
          plan={step.plan}
          isUndoing={flow.isSaving}
          onUndo={() => flow.undoPlan(step.plan, step.previous)}
        />
      );
  }
}
