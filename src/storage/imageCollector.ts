import { getImageDirectory, getRecordImagePath, listImagePaths } from '../domain/imagePaths';
import { createYieldPoint } from '../domain/longTask';
import { COLLECTION_NAMES } from '../domain/schemas/worldSchemas';
import { parseCollections } from '../domain/worldDocument';
import type { Services } from '../services/services';
import type { DraftStore } from './drafts/draftStore';
import { parseRootHeader } from './segments/rootHeader';
import type { StoredWorld } from './segments/storedWorld';
import { getSegmentPath, listSnapshotNames, readManifest } from './snapshots/snapshotFiles';

interface ImageCollector {
  /** Must resolve before a world is handed to any screen. */
  findCandidates(storedWorld: StoredWorld): Promise<void>;
  /** Removes the candidates that no snapshot references. Failures are logged. */
  removeUnusedImages(): Promise<void>;
}

/** The image files of one world that neither it, its trash nor its drafts reference. */
interface Candidates {
  worldId: string;
  imagePaths: readonly string[];
  /** The segments of the loaded world, which are known to reference none of `imagePaths`. */
  checkedSegmentKeys: readonly string[];
}

function parseImagePaths(valueText: string): (string | null)[] {
  const collections = parseCollections(valueText);
  return COLLECTION_NAMES.flatMap((name) => collections[name].map(getRecordImagePath));
}

/** Rejects before it removes anything if a snapshot is unreadable. */
async function removeCandidates(services: Services, candidates: Candidates): Promise<void> {
  const { worldId } = candidates;
  const files = services.documentFiles;
  const yieldPoint = createYieldPoint();
  const checkedSegmentKeys = new Set(candidates.checkedSegmentKeys);
  const usedPaths = new Set<string | null>();

  async function addUsedPaths(valueText: string): Promise<void> {
    parseImagePaths(valueText).forEach((imagePath) => usedPaths.add(imagePath));
    await yieldPoint();
  }

  for (const { id } of await listSnapshotNames(files, worldId)) {
    const { rootText } = await readManifest(files, worldId, id);
    const { world, segmentKeys } = parseRootHeader(rootText);
    usedPaths.add(world.coverImagePath);
    await addUsedPaths(rootText);
    for (const segmentKey of segmentKeys.filter((key) => !checkedSegmentKeys.has(key))) {
      checkedSegmentKeys.add(segmentKey);
      await addUsedPaths(await files.readText(getSegmentPath(worldId, segmentKey)));
    }
  }

  for (const imagePath of candidates.imagePaths.filter((path) => !usedPaths.has(path))) {
    await files.remove(imagePath);
    await yieldPoint();
  }
}

/**
 * Only a file that exists when a process first loads its world can become a candidate. No form of
 * that world is open at that time, so an image that was picked but not yet saved is never removed.
 */
export function createImageCollector(services: Services, drafts: DraftStore): ImageCollector {
  const inspectedWorldIds = new Set<string>();
  const pendingCandidates: Candidates[] = [];

  return {
    async findCandidates({ world, segments }) {
      if (inspectedWorldIds.has(world.id)) {
        return;
      }
      inspectedWorldIds.add(world.id);
      const directory = getImageDirectory(world.id);
      const fileNames = await services.documentFiles.listNames(directory);
      if (fileNames.length === 0) {
        return;
      }
      const usedPaths = new Set([
        ...listImagePaths(world),
        ...(await drafts.listDraftImagePaths(world.id)),
      ]);
      const imagePaths = fileNames
        .map((fileName) => `${directory}/${fileName}`)
        .filter((imagePath) => !usedPaths.has(imagePath));
      if (imagePaths.length > 0) {
        const checkedSegmentKeys = segments.map((segment) => segment.key);
        pendingCandidates.push({ worldId: world.id, imagePaths, checkedSegmentKeys });
      }
    },

    async removeUnusedImages() {
      for (const candidates of pendingCandidates.splice(0)) {
        await removeCandidates(services, candidates).catch(services.logError);
      }
    },
  };
}
