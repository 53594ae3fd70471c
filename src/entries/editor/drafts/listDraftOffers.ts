import type { Services } from '../../../services/services';
import type { WorldRepository } from '../../../storage/worldRepositoryTypes';
import { entryDraftSchema, type EntryDraft } from './entryDraft';

export interface DraftOffer extends EntryDraft {
  worldId: string;
  worldName: string;
  entryId: string;
  savedAt: number;
}

/** Returns the readable drafts of all listed worlds, most recently saved first. */
export async function listDraftOffers(
  { logError }: Services,
  repository: WorldRepository,
): Promise<DraftOffer[]> {
  const drafts = await repository.drafts.listDrafts();
  const summaries = drafts.length > 0 ? await repository.listWorlds() : [];
  return drafts.flatMap(({ worldId, entryId, savedAt, values }) => {
    const result = entryDraftSchema.safeParse(values);
    if (!result.success) {
      logError(result.error);
      return [];
    }
    const summary = summaries.find(({ id }) => id === worldId);
    return summary ? { ...result.data, worldId, worldName: summary.name, entryId, savedAt } : [];
  });
}
