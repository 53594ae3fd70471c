import ImageUp from 'lucide-react-native/icons/image-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { MAX_MAP_IMAGE_SIDE, MAX_NAME_LENGTH } from '../../domain/limits';
import { listMapPins } from '../../domain/queries/mapQueries';
import { nameSchema } from '../../domain/schemas/fieldSchemas';
import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { formatCount } from '../../domain/text';
import type { MenuItem } from '../../shared/components/MenuList';
import { useImagePicker } from '../../shared/images/useImagePicker';
import { ConfirmDialog } from '../../shared/overlay/ConfirmDialog';
import { MenuSheet } from '../../shared/overlay/MenuSheet';
import { TextInputDialog } from '../../shared/overlay/TextInputDialog';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useUndoableDelete } from '../../shared/state/useUndoableDelete';
import { useUndoableUpdate } from '../../shared/state/useUndoableUpdate';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { updateMap } from '../utils/mapMutations';

interface MapActions {
  showMenu: () => void;
  pickNewImage: () => void;
}

/** `onDelete` runs when the user confirms a deletion, before the map leaves the world. */
export function useMapActions(map: WorldMap, onDelete?: () => void): MapActions {
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const updateWithUndo = useUndoableUpdate();
  const deleteWithUndo = useUndoableDelete();
  const showOverlay = useOverlay();
  const showImagePicker = useImagePicker();

  function showRenameDialog(): void {
    showOverlay(
      <TextInputDialog
        title="Rename map"
        label="Map name"
        initialText={map.name}
        schema={nameSchema}
        lengthLimit={MAX_NAME_LENGTH}
        submitLabel="Rename"
        onSubmit={(name) => updateWorld((current) => updateMap(current, map.id, { name }))}
      />,
    );
  }

  function pickNewImage(): void {
    const { imagePath, width, height } = map;
    showImagePicker({
      title: 'Map image',
      maxSide: MAX_MAP_IMAGE_SIDE,
      onPick: (image) =>
        updateWithUndo({
          message: 'Image replaced',
          apply: (current) => updateMap(current, map.id, image),
          revert: (current) => updateMap(current, map.id, { imagePath, width, height }),
        }),
    });
  }

  function confirmReplacement(pinCount: number): void {
    showOverlay(
      <ConfirmDialog
        title="Replace the image?"
        message={
          pinCount === 0
            ? 'The new image takes the place of this one.'
            : `The map keeps its ${formatCount(pinCount, 'pin')}. If the new image is framed differently, pins may need moving.`
        }
        confirmLabel="Choose image"
        onConfirm={pickNewImage}
      />,
    );
  }

  function confirmDeletion(pinCount: number): void {
    const pinText = pinCount === 0 ? '' : ` with its ${formatCount(pinCount, 'pin')}`;
    showOverlay(
      <ConfirmDialog
        title={`Delete ${map.name}?`}
        message={`The map moves to Recently deleted${pinText}. Your entries stay.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          onDelete?.();
          return deleteWithUndo(map);
        }}
      />,
    );
  }

  function showMenu(): void {
    const pinCount = listMapPins(world, map.id).length;
    const items: MenuItem[] = [
      { label: 'Rename', icon: Pencil, onPress: showRenameDialog },
      { label: 'Replace image', icon: ImageUp, onPress: () => confirmReplacement(pinCount) },
      {
        label: 'Delete map',
        icon: Trash,
        tone: 'danger',
        onPress: () => confirmDeletion(pinCount),
      },
    ];
    showOverlay(<MenuSheet title={map.name} items={items} />);
  }

  return { showMenu, pickNewImage };
}
