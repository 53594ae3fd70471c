import { useEffect, useState } from 'react';

import { findEntry } from '../../../domain/queries/entryQueries';
import type { World } from '../../../domain/schemas/worldSchemas';
import type { StackParams } from '../../../shared/navigation/routes';
import { useRepository, useServices } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { loadDraftValues } from '../drafts/loadDraftValues';
import type { EditorSubject } from './editorSubject';
import { createFormValues, type FormValues } from './formValues';
import { findTrashSubjects } from './trashedSubjects';

type EntryStatus = 'stored' | 'trashed' | 'new';

/** The state of the entry at the time the editor opened. */
export interface EditorSession {
  subject: EditorSubject;
  entryStatus: EntryStatus;
  storedValues: FormValues;
  /** Null if the entry has no draft. */
  draftValues: FormValues | null;
  isLoadingDraft: boolean;
}

function getEntryStatus(world: World, entryId: string): EntryStatus {
  if (findEntry(world, entryId)) {
    return 'stored';
  }
  return findTrashSubjects(world, [entryId]).length > 0 ? 'trashed' : 'new';
}

export function useEditorSession(params: StackParams['EntryEditor']): EditorSession {
  const services = useServices();
  const { drafts } = useRepository();
  const [world] = useState(useWorld());
  const [session, setSession] = useState((): EditorSession => {
    const subject = { type: params.type, entryId: params.entryId ?? services.createId() };
    const values = createFormValues(world, subject);
    return {
      subject,
      entryStatus: getEntryStatus(world, subject.entryId),
      storedValues: { ...values, name: params.initialName ?? values.name },
      draftValues: null,
      isLoadingDraft: params.entryId !== undefined,
    };
  });

  useEffect(() => {
    if (params.entryId !== undefined) {
      void loadDraftValues(services, drafts, world, params.entryId).then((draftValues) =>
        setSession((current) => ({ ...current, draftValues, isLoadingDraft: false })),
      );
    }
  }, [services, drafts, world, params.entryId]);

  return session;
}
