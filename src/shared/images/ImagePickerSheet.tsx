import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { ImageSource } from '../../services/imageServices';
import type { ImageFile } from '../../storage/imageFiles';
import { Button } from '../components/Button';
import { LoadingState } from '../components/LoadingState';
import { MenuList, type MenuItem } from '../components/MenuList';
import { FieldMessage } from '../forms/FieldMessage';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Sheet } from '../overlay/Sheet';
import { useBlockableClose } from '../overlay/useBlockableClose';
import { useCurrentOverlay } from '../overlay/useOverlay';
import { useServices } from '../state/appContext';
import { useWorld } from '../state/useWorld';
import { PermissionSheet } from './PermissionSheet';
import { IMAGE_FAILURE_MESSAGE, storePickedImage } from './storePickedImage';

const LAUNCH_FAILURE_MESSAGES: Record<ImageSource, string> = {
  library: 'That photo couldn’t be opened. Try again, or choose another.',
  camera: 'The camera couldn’t be opened. Choose from your library instead.',
};

export interface ImagePickerOptions {
  title: string;
  /** Long side of the stored image, in pixels. */
  maxSide: number;
  /** Called after the sheet has closed. */
  onPick: (image: ImageFile) => void;
  /** Adds a "Remove image" action. */
  onRemove?: () => void;
  /** Awaited before a system picker or the system settings open, which can end the process. */
  onBeforeLeavingApp?: () => Promise<void>;
}

export function ImagePickerSheet({
  title,
  maxSide,
  onPick,
  onRemove,
  onBeforeLeavingApp,
}: ImagePickerOptions): ReactElement {
  const services = useServices();
  const worldId = useWorld().id;
  const { close } = useCurrentOverlay();
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [isStoring, setIsStoring] = useState(false);

  async function acceptImage(pickedUri: string): Promise<void> {
    setIsStoring(true);
    const image = await storePickedImage(services, worldId, pickedUri, maxSide);
    if (image) {
      close();
      onPick(image);
    } else {
      setIsStoring(false);
      setError(IMAGE_FAILURE_MESSAGE);
    }
  }

  const picking = useAsyncAction(async (source: ImageSource) => {
    setError(null);
    await onBeforeLeavingApp?.();
    const result = await services.imagePicker.pickImage(source).catch(services.logError);
    if (!result) {
      setError(LAUNCH_FAILURE_MESSAGES[source]);
    } else if (result.status === 'denied') {
      setDeniedSource(source);
    } else if (result.status === 'picked') {
      await acceptImage(result.uri);
    }
  });

  // The form behind the sheet must not be saved before the image arrives.
  const dismiss = useBlockableClose(isStoring);

  if (deniedSource) {
    return <PermissionSheet source={deniedSource} onBeforeLeavingApp={onBeforeLeavingApp} />;
  }

  const items: MenuItem[] = [
    {
      label: 'Choose from library',
      icon: Images,
      tone: 'primary',
      onPress: () => picking.run('library'),
    },
    { label: 'Take a photo', icon: Camera, tone: 'primary', onPress: () => picking.run('camera') },
  ];
  if (onRemove) {
    const removeImage = (): void => {
      close();
      onRemove();
    };
    items.push({ label: 'Remove image', icon: Trash, tone: 'danger', onPress: removeImage });
  }
  return (
    <Sheet
      title={title}
      onDismiss={dismiss}
      actions={<Button label="Cancel" isDisabled={isStoring} onPress={close} />}
    >
      {isStoring ? <LoadingState label="Adding your image" /> : <MenuList items={items} />}
      <FieldMessage message={error} />
    </Sheet>
  );
}
