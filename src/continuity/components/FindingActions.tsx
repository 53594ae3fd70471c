import type { ReactElement } from 'react';

import type { ContinuityFinding } from '../../domain/continuity/findContinuityIssues';
import {
  markFindingIntended,
  markFindingToReview,
  type FindingStatus,
} from '../../domain/continuity/findingReview';
import { Button } from '../../shared/components/Button';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { RelationshipSheet } from '../../shared/relationships/RelationshipSheet';
import { useAppNavigation } from '../../shared/state/appContext';
import { useUndoableUpdate } from '../../shared/state/useUndoableUpdate';
import { useWorldUpdate, type SaveResult } from '../../shared/state/useWorldUpdate';

export interface FindingProps {
  finding: ContinuityFinding;
  status: FindingStatus;
}

export function FindingActions({ finding, status }: FindingProps): ReactElement {
  const updateWorld = useWorldUpdate();
  const updateWithUndo = useUndoableUpdate();
  const { push } = useAppNavigation();
  const showOverlay = useOverlay();

  function markToReview(): Promise<SaveResult> {
    return updateWorld((world) => markFindingToReview(world, finding));
  }

  function markIntended(): Promise<SaveResult> {
    return updateWithUndo({
      message: `Marked as intended for ${finding.subject.name}`,
      apply: (world, { createId }) => markFindingIntended(world, finding, createId),
      revert: (world) => markFindingToReview(world, finding),
    });
  }

  function openEditor(): void {
    if (finding.ruleId === 'relationship') {
      showOverlay(<RelationshipSheet relationship={finding.source} />);
      return;
    }
    // For a membership, the editor of the subject holds both of the conflicting years.
    const entry = finding.ruleId === 'event' ? finding.source : finding.subject;
    push('EntryEditor', { type: entry.type, entryId: entry.id });
  }

  const statusChange = useAsyncAction(status === 'intended' ? markToReview : markIntended);

  return (
    <ButtonRow>
      <Button
        label={status === 'intended' ? 'Review again' : 'It’s intended'}
        isBusy={statusChange.isPending}
        onPress={statusChange.run}
      />
      {status === 'toReview' && <Button label="Fix" variant="primary" onPress={openEditor} />}
    </ButtonRow>
  );
}
