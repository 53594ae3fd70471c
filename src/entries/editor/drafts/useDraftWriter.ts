import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRepository, useServices } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import type { EntryForm } from '../form/formSchema';
import type { EditorSession } from '../form/useEditorSession';
import { createDraftWriter, type DraftWriter } from './createDraftWriter';

interface DraftStatus {
  draftWriter: DraftWriter;
  hasWriteFailed: boolean;
}

/** Persists the input of `form` while the user types, leaves the app or leaves the screen. */
export function useDraftWriter(
  { getValues, subscribe }: EntryForm,
  { subject, storedValues, draftValues }: EditorSession,
): DraftStatus {
  const { logError } = useServices();
  const { drafts } = useRepository();
  const worldId = useWorld().id;
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [draftWriter] = useState(() =>
    createDraftWriter({
      drafts,
      worldId,
      subject,
      storedValues,
      getValues,
      onWritten: () => setHasWriteFailed(false),
      onError(error) {
        logError(error);
        setHasWriteFailed(true);
      },
    }),
  );

  useEffect(() => {
    if (draftValues) {
      // The restored values can include an image that the stored draft does not reference yet.
      void draftWriter.write();
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: draftWriter.scheduleWrite,
    });
    const appStateSubscription = AppState.addEventListener('change', draftWriter.flush);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      void draftWriter.close();
    };
  }, [draftValues, draftWriter, subscribe]);

  return { draftWriter, hasWriteFailed };
}
