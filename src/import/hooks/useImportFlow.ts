import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { createYieldPoint } from '../../domain/longTask';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { showToast } from '../../shared/overlay/showToast';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useProgressDialog } from '../../shared/overlay/useProgressDialog';
import { useServices } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import type { RowType } from '../mapping/columnTargets';
import type { Mapping } from '../mapping/mapping';
import { proposeMapping } from '../mapping/proposeMapping';
import { applyImport } from '../planning/applyImport';
import { findRowMatches, type RowMatch } from '../planning/findRowMatches';
import type { ImportPlan } from '../planning/importPlan';
import { planImport } from '../planning/planImport';
import { undoImport } from '../planning/undoImport';
import { readPickedSpreadsheet } from '../reading/readPickedSpreadsheet';
import { describeImportFailure } from '../utils/describeImportFailure';

/** Back, or Undo in the result, returns to `previous`. Without one, Back leaves the screen. */
type ImportStep =
  | { name: 'file' }
  | { name: 'mapping'; fileName: string; mapping: Mapping }
  | {
      name: 'matches';
      previous: ImportStep;
      mapping: Mapping;
      matches: readonly RowMatch[];
      addedRowNumbers: ReadonlySet<number>;
    }
  | { name: 'preview' | 'result'; previous: ImportStep; plan: ImportPlan };

interface ImportFlow {
  step: ImportStep;
  setStep: (step: ImportStep) => void;
  isSaving: boolean;
  chooseFile: () => void;
  confirmMapping: (mapping: Mapping) => void;
  confirmMatches: (mapping: Mapping, addedRowNumbers: ReadonlySet<number>) => void;
  commitPlan: (plan: ImportPlan, previous: ImportStep) => void;
  undoPlan: (plan: ImportPlan, previous: ImportStep) => void;
}

export function useImportFlow(initialRowType: RowType): ImportFlow {
  const services = useServices();
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const runWithProgress = useProgressDialog();
  const handleFailure = useFailureHandler(describeImportFailure);
  const { run: runTask } = useAsyncAction((task: () => Promise<void>) =>
    task().catch(handleFailure),
  );
  const [step, setStep] = useState<ImportStep>({ name: 'file' });

  async function readFile(): Promise<void> {
    const document = await services.documentPicker.pickDocument();
    if (document === null) {
      return;
    }
    const spreadsheet = await runWithProgress('Reading your file', (control) =>
      readPickedSpreadsheet(services, document, createYieldPoint(control)),
    );
    const mapping = proposeMapping(spreadsheet, initialRowType);
    setStep({ name: 'mapping', fileName: document.name, mapping });
  }

  async function showPreview(
    mapping: Mapping,
    addedMatchRowNumbers?: ReadonlySet<number>,
  ): Promise<void> {
    const context = { now: services.getTime(), createId: services.createId };
    const plan = await runWithProgress('Preparing the preview', (control) =>
      planImport({ world, mapping, addedMatchRowNumbers }, context, control),
    );
    setStep({ name: 'preview', previous: step, plan });
  }

  async function showMatchesOrPreview(mapping: Mapping): Promise<void> {
    const matches = await runWithProgress('Comparing names', (control) =>
      findRowMatches(world, mapping, createYieldPoint(control)),
    );
    if (matches.length === 0) {
      await showPreview(mapping);
    } else {
      setStep({ name: 'matches', previous: step, mapping, matches, addedRowNumbers: new Set() });
    }
  }

  const commit = useAsyncAction(async (plan: ImportPlan, previous: ImportStep) => {
    const { isSaved } = await updateWorld((currentWorld) => applyImport(currentWorld, plan));
    if (isSaved) {
      setStep({ name: 'result', previous, plan });
    }
  });

  const undo = useAsyncAction(async (plan: ImportPlan, previous: ImportStep) => {
    const { isSaved } = await updateWorld((currentWorld, { now }) =>
      undoImport(currentWorld, plan, now),
    );
    if (isSaved) {
      setStep(previous);
      showToast({ message: 'Import undone' });
    }
  });

  const isSaving = commit.isPending || undo.isPending;
  usePreventRemove(step.name === 'matches' || step.name === 'preview', () => {
    if ('previous' in step && !isSaving) {
      setStep(step.previous);
    }
  });

  return {
    step,
    setStep,
    isSaving,
    chooseFile: () => runTask(readFile),
    confirmMapping: (mapping) => runTask(() => showMatchesOrPreview(mapping)),
    confirmMatches: (mapping, rowNumbers) => runTask(() => showPreview(mapping, rowNumbers)),
    commitPlan: commit.run,
    undoPlan: undo.run,
  };
}
