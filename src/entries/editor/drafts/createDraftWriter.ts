import type { DraftStore } from '../../../storage/drafts/draftStore';
import type { EditorSubject } from '../form/editorSubject';
import { formValuesSchema, type FormValues } from '../form/formValues';
import { listChangedNames, type EntryDraft } from './entryDraft';

export const DRAFT_INTERVAL_MS = 500;

interface DraftWriterOptions {
  drafts: DraftStore;
  worldId: string;
  subject: EditorSubject;
  /** The values of a form without unsaved changes. */
  storedValues: FormValues;
  getValues: () => FormValues;
  onWritten: () => void;
  onError: (error: unknown) => void;
}

/** Keeps the draft of one form equal to its input. No method rejects. */
export interface DraftWriter {
  /** Writes within `DRAFT_INTERVAL_MS`. Further calls do not postpone the write. */
  scheduleWrite: () => void;
  /** Performs a scheduled write now. */
  flush: () => Promise<void>;
  /** Writes now, or removes the draft if nothing is changed. */
  write: () => Promise<void>;
  /** Writes now even if nothing is changed, so that a picked image finds its form after a restart. */
  writeAwaitingImage: () => Promise<void>;
  /** Calls `write`, unless the form was never used: a draft that failed to load is left alone. */
  close: () => Promise<void>;
  /** Removes the draft and ignores all later calls. */
  remove: () => Promise<void>;
}

export function createDraftWriter({
  drafts,
  worldId,
  subject: { type, entryId },
  storedValues,
  getValues,
  onWritten,
  onError,
}: DraftWriterOptions): DraftWriter {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let hasWritten = false;
  let isRemoved = false;

  async function writeDraft(isAwaitingImage: boolean): Promise<void> {
    clearTimeout(timeout);
    timeout = undefined;
    if (isRemoved) {
      return;
    }
    hasWritten = true;
    // The form mutates its values in place, and the store serialises them later.
    const formValues = formValuesSchema.parse(getValues());
    const changedNames = listChangedNames(storedValues, formValues);
    if (changedNames.length === 0 && !isAwaitingImage) {
      await drafts.removeDraft(worldId, entryId);
      return;
    }
    const values: EntryDraft = { type, formValues, changedNames, isAwaitingImage };
    const imagePaths = formValues.imagePath === null ? [] : [formValues.imagePath];
    await drafts.saveDraft({ worldId, entryId, values, imagePaths });
  }

  const write = (): Promise<void> => writeDraft(false).then(onWritten, onError);

  return {
    scheduleWrite() {
      timeout ??= setTimeout(write, DRAFT_INTERVAL_MS);
    },
    async flush() {
      if (timeout !== undefined) {
        await write();
      }
    },
    write,
    writeAwaitingImage: () => writeDraft(true).then(onWritten, onError),
    async close() {
      if (hasWritten || timeout !== undefined) {
        await write();
      }
    },
    remove() {
      isRemoved = true;
      return drafts.removeDraft(worldId, entryId).catch(onError);
    },
  };
}
