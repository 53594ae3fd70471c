import type { Services } from '../../services/services';
import { getRootKey } from '../storageLayout';
import type { LoadFailure } from '../worldRepositoryTypes';
import { toLoadFailure } from './readWorld';
import { parseRootHeader, type RootHeader } from './rootHeader';

interface RootInspection {
  /** Null if the root is missing, invalid or of a newer version. */
  header: RootHeader | null;
  loadFailure: LoadFailure | null;
}

/** Checks the root of `worldId`, and that `storedKeys` has its segments, without reading them. */
export async function inspectRoot(
  services: Services,
  worldId: string,
  storedKeys: ReadonlySet<string>,
): Promise<RootInspection> {
  try {
    const rootText = await services.keyValueStore.getItem(getRootKey(worldId));
    if (rootText === null) {
      return { header: null, loadFailure: 'missing' };
    }
    const header = parseRootHeader(rootText);
    const hasAllSegments = header.segmentKeys.every((key) => storedKeys.has(key));
    return { header, loadFailure: hasAllSegments ? null : 'unreadable' };
  } catch (error) {
    services.logError(error);
    return { header: null, loadFailure: toLoadFailure(error) };
  }
}
