import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ImageSource } from '../../services/imageServices';
import { Button } from '../components/Button';
import { IconBadge } from '../components/IconBadge';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Sheet } from '../overlay/Sheet';
import { useCurrentOverlay } from '../overlay/useOverlay';
import { useServices } from '../state/appContext';
import { useTheme } from '../theme/useTheme';

const EXPLANATIONS = {
  library: {
    icon: ImageOff,
    title: 'Photo access is off',
    message: 'Allow photo access in Settings to add a picture.',
  },
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow camera access in Settings to take a photo.',
  },
};

interface PermissionSheetProps {
  source: ImageSource;
  onBeforeLeavingApp?: () => Promise<void>;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({
  source,
  onBeforeLeavingApp,
}: PermissionSheetProps): ReactElement {
  const { tw } = useTheme();
  const { openSystemSettings, logError } = useServices();
  const { close } = useCurrentOverlay();
  const { icon, title, message } = EXPLANATIONS[source];

  const opening = useAsyncAction(async () => {
    await onBeforeLeavingApp?.();
    await openSystemSettings().then(close, logError);
  });

  return (
    <Sheet title={title} badge={<IconBadge icon={icon} tone="item" size={60} />}>
      <Text style={tw`type-secondary text-center text-[15px] leading-[21px]`}>
        {message} You can still save everything else.
      </Text>
      <Button
        label="Open settings"
        variant="primary"
        isBusy={opening.isPending}
        onPress={opening.run}
      />
      <Button label="Not now" onPress={close} />
    </Sheet>
  );
}
