import type { ReactElement } from 'react';

import { putRecords, removeRecords } from '../../domain/mutations/recordMutations';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { showToast } from '../overlay/showToast';
import { useOverlay } from '../overlay/useOverlay';
import { useWorldUpdate } from '../state/useWorldUpdate';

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
  const updateWorld = useWorldUpdate();
  const showOverlay = useOverlay();

  async function deleteRelationship(): Promise<void> {
    const result = await updateWorld((world) =>
      removeRecords(world, 'relationships', ({ id }) => id === relationship.id),
    );
    if (result.isSaved) {
      onDeleted();
      showToast({
        message: 'Deleted the relationship',
        action: {
          label: 'Undo',
          onPress: () => updateWorld((world) => putRecords(world, 'relationships', [relationship])),
        },
      });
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
