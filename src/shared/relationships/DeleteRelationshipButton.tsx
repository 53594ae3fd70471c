import type { ReactElement } from 'react';

import { putRecords, removeRecords } from '../../domain/mutations/recordMutations';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { useOverlay } from '../overlay/useOverlay';
import { useUndoableUpdate } from '../state/useUndoableUpdate';

interface DeleteRelationshipButtonProps {
  relationship: Relationship;
  isDisabled: boolean;
  onDeleted: () => void;
}

export function DeleteRelationshipButton({
  relationship,
  isDisabled,
  onDeleted,
}: DeleteRelationshipButtonProps): ReactElement {
  const updateWithUndo = useUndoableUpdate();
  const showOverlay = useOverlay();

  async function deleteRelationship(): Promise<void> {
    const result = await updateWithUndo({
      message: 'Deleted the relationship',
      apply: (world) => removeRecords(world, 'relationships', ({ id }) => id === relationship.id),
      revert: (world) => putRecords(world, 'relationships', [relationship]),
    });
    if (result.isSaved) {
      onDeleted();
    }
  }

  function confirmDeletion(): void {
    showOverlay(
      <ConfirmDialog
        title={relationship.label ? `Delete “${relationship.label}”?` : 'Delete this relationship?'}
        message="Only the relationship is removed. Both characters stay."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteRelationship}
      />,
    );
  }

  return (
    <Button
      label="Delete"
      accessibleName="Delete relationship"
      variant="danger"
      isDisabled={isDisabled}
      onPress={confirmDeletion}
    />
  );
}
