import { useEffect, useState } from 'react';

import { PINNABLE_ENTRY_TYPES, type Pin } from '../../domain/schemas/mapSchemas';
import { EntryPickerSheet } from '../../shared/entries/EntryPickerSheet';
import { dismissToasts } from '../../shared/overlay/showToast';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useServices } from '../../shared/state/appContext';
import { useUndoableUpdate } from '../../shared/state/useUndoableUpdate';
import { PinSheet } from '../components/PinSheet';
import { movePin } from '../utils/mapMutations';
import type { PinPosition } from '../utils/pinPositions';

/** A position that the user is choosing with taps or buttons, and that is not saved yet. */
export interface Placement {
  /** Null for a new pin. */
  pin: Pin | null;
  position: PinPosition;
}

export interface PinEditing {
  selectedPinId: string | null;
  selectPin: (pinId: string | null) => void;
  placement: Placement | null;
  setPlacement: (placement: Placement | null) => void;
  /** Asks for the entry and the note of a new pin at `position`. */
  startNewPin: (position: PinPosition) => void;
  editPin: (pin: Pin) => void;
  savePosition: (pin: Pin, position: PinPosition) => Promise<void>;
}

export function usePinEditing(mapId: string, initialPinId: string | null): PinEditing {
  const { createId } = useServices();
  const showOverlay = useOverlay();
  const updateWithUndo = useUndoableUpdate();
  const [selectedPinId, selectPin] = useState(initialPinId);
  const [placement, setPlacement] = useState<Placement | null>(null);

  const hasCard = selectedPinId !== null || placement !== null;

  useEffect(() => {
    // A card and an Undo toast occupy the same area, so the later one replaces the other.
    if (hasCard) {
      dismissToasts();
    }
  }, [hasCard]);

  function finishPlacement(pinIdToSelect: string | null): void {
    setPlacement(null);
    selectPin(pinIdToSelect);
  }

  function startNewPin(position: PinPosition): void {
    const id = createId();
    dismissToasts();
    showOverlay(
      <EntryPickerSheet
        title="What goes here?"
        types={PINNABLE_ENTRY_TYPES}
        onSelect={([entry]) =>
          showOverlay(
            <PinSheet
              pin={{ id, mapId, entityType: entry.type, entityId: entry.id, note: '', ...position }}
              onSave={() => finishPlacement(id)}
            />,
          )
        }
      />,
    );
  }

  function editPin(pin: Pin): void {
    const position = { x: pin.x, y: pin.y };
    showOverlay(
      <PinSheet
        pin={pin}
        onMove={() => setPlacement({ pin, position })}
        onRemove={() => selectPin(null)}
      />,
    );
  }

  async function savePosition(pin: Pin, position: PinPosition): Promise<void> {
    const result = await updateWithUndo({
      message: 'Pin moved',
      apply: (world) => movePin(world, pin.id, position),
      revert: (world) => movePin(world, pin.id, pin),
    });
    if (result.isSaved) {
      finishPlacement(null);
    }
  }

  return { selectedPinId, selectPin, placement, setPlacement, startNewPin, editPin, savePosition };
}
