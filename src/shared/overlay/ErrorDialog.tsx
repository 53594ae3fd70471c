import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { IconBadge } from '../components/IconBadge';
import { Dialog } from './Dialog';
import { useCurrentOverlay } from './useOverlay';

interface ErrorDialogProps {
  title: string;
  /** The cause and the next step. */
  message: string;
}

export function ErrorDialog({ title, message }: ErrorDialogProps): ReactElement {
  const { close } = useCurrentOverlay();
  return (
    <Dialog
      title={title}
      message={message}
      badge={<IconBadge icon={TriangleAlert} tone="warning" size={56} />}
      actions={<Button label="OK" variant="primary" onPress={close} />}
    />
  );
}
