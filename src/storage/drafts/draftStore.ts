import * as z from 'zod';

import { idSchema, imagePathSchema, timestampSchema } from '../../domain/schemas/fieldSchemas';
import type { Services } from '../../services/services';
import { listMarkedWorldIds } from '../pendingOperations';
import { createSerialQueue } from '../serialQueue';
import { DRAFTS_DIRECTORY } from '../storageLayout';
import { writeVerifiedFile } from '../writeVerifiedFile';

const GENERATION_FILE_PATTERN = /^\d+\.json$/;

const draftSchema = z.object({
  worldId: idSchema,
  /** For a new entry, the id that it will have once saved. */
  entryId: idSchema,
  /** The JSON state of the form. The editor validates it. */
  values: z.unknown(),
  /** The image files that `values` references. They are kept for as long as the draft exists. */
  imagePaths: z.array(imagePathSchema),
  savedAt: timestampSchema,
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsaved editor input. Calls take effect in order, so a removal wins over an earlier save. */
export interface DraftStore {
  /** Replaces the draft. If the process ends first, the previous draft remains. */
  saveDraft(draft: Omit<Draft, 'savedAt'>): Promise<void>;
  /** Resolves to null if there is no draft; rejects if it is unreadable. */
  readDraft(worldId: string, entryId: string): Promise<Draft | null>;
  /** Returns the readable drafts of all worlds, most recently saved first. */
  listDrafts(): Promise<Draft[]>;
  removeDraft(worldId: string, entryId: string): Promise<void>;
  /** Rejects if any draft of `worldId` is unreadable. */
  listDraftImagePaths(worldId: string): Promise<string[]>;
}

function getDraftDirectory(worldId: string, entryId: string): string {
  return `${DRAFTS_DIRECTORY}/${worldId}/${entryId}`;
}

/** Returns the highest generation number in `fileNames`, or 0 if there is none. */
function getLatestGeneration(fileNames: readonly string[]): number {
  const generationNames = fileNames.filter((name) => GENERATION_FILE_PATTERN.test(name));
  return Math.max(0, ...generationNames.map((name) => Number.parseInt(name, 10)));
}

export function createDraftStore(services: Services): DraftStore {
  const files = services.documentFiles;
  const enqueue = createSerialQueue();

  async function saveDraft(draft: Omit<Draft, 'savedAt'>): Promise<void> {
    const directory = getDraftDirectory(draft.worldId, draft.entryId);
    const oldFileNames = await files.listNames(directory);
    await writeVerifiedFile(
      files,
      `${directory}/${getLatestGeneration(oldFileNames) + 1}.json`,
      JSON.stringify({ ...draft, savedAt: services.getTime() }),
    );
    for (const fileName of oldFileNames) {
      await files.remove(`${directory}/${fileName}`).catch(services.logError);
    }
  }

  async function readDraft(worldId: string, entryId: string): Promise<Draft | null> {
    const directory = getDraftDirectory(worldId, entryId);
    const generation = getLatestGeneration(await files.listNames(directory));
    if (generation === 0) {
      return null;
    }
    return draftSchema.parse(JSON.parse(await files.readText(`${directory}/${generation}.json`)));
  }

  async function listDrafts(): Promise<Draft[]> {
    const markedWorldIds = await listMarkedWorldIds(services);
    const worldIds = await files.listNames(DRAFTS_DIRECTORY);
    const drafts: Draft[] = [];
    for (const worldId of worldIds.filter((id) => !markedWorldIds.includes(id))) {
      for (const entryId of await files.listNames(`${DRAFTS_DIRECTORY}/${worldId}`)) {
        const draft = await readDraft(worldId, entryId).catch(services.logError);
        if (draft) {
          drafts.push(draft);
        }
      }
    }
    return drafts.sort((first, second) => second.savedAt - first.savedAt);
  }

  async function listDraftImagePaths(worldId: string): Promise<string[]> {
    const entryIds = await files.listNames(`${DRAFTS_DIRECTORY}/${worldId}`);
    const drafts = await Promise.all(entryIds.map((entryId) => readDraft(worldId, entryId)));
    return drafts.flatMap((draft) => draft?.imagePaths ?? []);
  }

  return {
    saveDraft: (draft) => enqueue(() => saveDraft(draft)),
    readDraft: (worldId, entryId) => enqueue(() => readDraft(worldId, entryId)),
    listDrafts: () => enqueue(listDrafts),
    removeDraft: (worldId, entryId) =>
      enqueue(() => files.remove(getDraftDirectory(worldId, entryId))),
    listDraftImagePaths: (worldId) => enqueue(() => listDraftImagePaths(worldId)),
  };
}
