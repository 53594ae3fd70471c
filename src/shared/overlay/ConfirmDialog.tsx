import type { ReactElement, ReactNode } from 'react';

import { Button } from '../components/Button';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Dialog } from './Dialog';
import { useBlockableClose } from './useBlockableClose';
import { useCurrentOverlay } from './useOverlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog shows progress until a returned promise resolves, then closes. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmDialogProps): ReactElement {
  const { close } = useCurrentOverlay();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    close();
  });
  const dismiss = useBlockableClose(confirmation.isPending);
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={dismiss}
      actions={
        <>
          <Button label={cancelLabel} isDisabled={confirmation.isPending} onPress={close} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={confirmation.isPending}
            onPress={confirmation.run}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
