import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { World } from '../../src/domain/schemas/worldSchemas';
import { createSampleWorld } from '../../src/sample/utils/createSampleWorld';
import { createIdSequence, TEST_TIME } from './builders';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/sample');

/** Returns the sample world, and the content of its image files by image path. */
export function loadSampleWorld(): { world: World; files: Record<string, Uint8Array> } {
  const { world, imagePathMapping } = createSampleWorld({
    now: TEST_TIME,
    createId: createIdSequence('sample'),
  });
  const files = Object.fromEntries(
    [...imagePathMapping].map(([fileName, imagePath]) => [
      imagePath,
      readFileSync(path.join(ASSET_DIRECTORY, fileName)),
    ]),
  );
  return { world, files };
}
