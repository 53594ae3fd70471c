import type { ReactElement, ReactNode } from 'react';

import { Button } from '../components/Button';
import { Sheet } from '../overlay/Sheet';
import { useGuardedClose } from '../overlay/useGuardedClose';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  /** A button before Cancel. */
  leadingAction?: ReactNode;
  isDirty: boolean;
  isBusy?: boolean;
  onSubmit: () => void;
  onDiscard?: () => void;
  children: ReactNode;
}

/** A sheet with Cancel and a submit button. While `isDirty`, it asks before it is dismissed. */
export function FormSheet({
  title,
  submitLabel = 'Save',
  leadingAction,
  isDirty,
  isBusy,
  onSubmit,
  onDiscard,
  children,
}: FormSheetProps): ReactElement {
  const dismiss = useGuardedClose(isDirty, onDiscard);
  return (
    <Sheet
      title={title}
      onDismiss={dismiss}
      actions={
        <>
          {leadingAction}
          <Button label="Cancel" onPress={dismiss} />
          <Button label={submitLabel} variant="primary" isBusy={isBusy} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
