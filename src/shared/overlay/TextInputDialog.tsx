import { useState, type ReactElement } from 'react';
import type * as z from 'zod';

import { Button } from '../components/Button';
import { TextField } from '../forms/TextField';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { SaveResult } from '../state/useWorldUpdate';
import { Dialog } from './Dialog';
import { useGuardedClose } from './useGuardedClose';
import { useCurrentOverlay } from './useOverlay';

interface TextInputDialogProps {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  schema: z.ZodType<string, string>;
  lengthLimit: number;
  submitLabel: string;
  /** The dialog stays open, with the error, if the result is not saved. */
  onSubmit: (text: string) => Promise<SaveResult>;
}

/** Asks for one line of text, such as a new name. */
export function TextInputDialog({
  title,
  message,
  label,
  initialText = '',
  schema,
  lengthLimit,
  submitLabel,
  onSubmit,
}: TextInputDialogProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const dismiss = useGuardedClose(text !== initialText);

  const submission = useAsyncAction(async () => {
    const validation = schema.safeParse(text);
    if (!validation.success) {
      setError(validation.error.issues[0]?.message);
      return;
    }
    setError(undefined);
    const result = await onSubmit(validation.data);
    if (result.isSaved) {
      close();
    } else {
      setError(result.message);
    }
  });

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={dismiss}
      actions={
        <>
          <Button label="Cancel" onPress={close} />
          <Button
            label={submitLabel}
            variant="primary"
            isBusy={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <TextField
        autoFocus
        label={label}
        value={text}
        error={error}
        lengthLimit={lengthLimit}
        returnKeyType="done"
        onSubmitEditing={submission.run}
        onChangeText={(changedText) => {
          setText(changedText);
          setError(undefined);
        }}
      />
    </Dialog>
  );
}
