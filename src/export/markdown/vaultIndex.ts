import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import type { YieldPoint } from '../../domain/longTask';
import { listEntriesOfType } from '../../domain/queries/entryQueries';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { sortEntriesByName } from '../../domain/search/searchEntries';
import { foldText } from '../../domain/text';
import { toSafeBaseName } from '../../storage/archive/transferFiles';
import { sortByName, type Subject } from '../utils/subjects';
import { toLinkLabel } from './markdownText';

export const IMAGE_DIRECTORY = 'Images';

interface PageDirectory {
  name: string;
  type: EntryType | 'map';
  subjects: readonly Subject[];
}

interface VaultPage {
  subject: Subject;
  directory: string;
  /** Unique in the whole vault, ignoring case, so a link needs no directory. */
  baseName: string;
  /** A wikilink that shows the name of `subject`. */
  link: string;
}

/** The name of every file in the vault. */
export interface VaultIndex {
  world: World;
  homeBaseName: string;
  timelineBaseName: string;
  /** In the order of directory, then name. */
  pages: Map<Subject, VaultPage>;
  /** Paths in the vault, by `imagePath`. */
  imagePaths: Map<string, string>;
}

export function listPageDirectories(world: World): PageDirectory[] {
  return [
    ...ENTRY_TYPES.map((type) => ({
      name: ENTRY_TYPE_DEFINITIONS[type].pluralLabel,
      type,
      // In the cached name order, so that sorting them takes linear time.
      subjects: sortEntriesByName(listEntriesOfType(world, type)),
    })),
    { name: 'Maps', type: 'map', subjects: world.maps },
  ];
}

/** Returns a function that gives each name a safe base name, numbered if it is already in use. */
function createNameAllocator(): (name: string) => string {
  const usedKeys = new Set<string>();
  // The search resumes at the last number of a name, so equal names take linear time.
  const lastNumbersByKey = new Map<string, number>();
  return (name) => {
    const safeName = toSafeBaseName(name.normalize('NFC'), 'Untitled');
    const key = foldText(safeName);
    let number = lastNumbersByKey.get(key) ?? 1;
    let suffix = '';
    while (usedKeys.has(key + suffix)) {
      number += 1;
      suffix = ` (${number})`;
    }
    usedKeys.add(key + suffix);
    lastNumbersByKey.set(key, number);
    return safeName + suffix;
  };
}

function createPage(subject: Subject, directory: string, baseName: string): VaultPage {
  const label = toLinkLabel(subject.name);
  const link = label === baseName ? `[[${baseName}]]` : `[[${baseName}|${label}]]`;
  return { subject, directory, baseName, link };
}

/** An image that is not in `availableImagePaths` gets no file, so nothing links to it. */
export async function buildVaultIndex(
  world: World,
  availableImagePaths: ReadonlySet<string>,
  yieldPoint: YieldPoint,
): Promise<VaultIndex> {
  const allocateName = createNameAllocator();
  const pages = new Map<Subject, VaultPage>();
  const imagePaths = new Map<string, string>();

  function addImage(imagePath: string | null, baseName: string): void {
    if (imagePath !== null && availableImagePaths.has(imagePath) && !imagePaths.has(imagePath)) {
      const extension = imagePath.endsWith('.png') ? 'png' : 'jpg';
      imagePaths.set(imagePath, `${IMAGE_DIRECTORY}/${baseName}.${extension}`);
    }
  }

  for (const directory of listPageDirectories(world)) {
    for (const subject of sortByName(directory.subjects)) {
      const baseName = allocateName(subject.name);
      pages.set(subject, createPage(subject, directory.name, baseName));
      addImage(subject.imagePath, baseName);
      await yieldPoint();
    }
  }
  const homeBaseName = allocateName(world.name);
  addImage(world.coverImagePath, homeBaseName);
  return { world, homeBaseName, timelineBaseName: allocateName('Timeline'), pages, imagePaths };
}

export function formatLink({ pages }: VaultIndex, subject: Subject): string {
  const page = pages.get(subject);
  if (!page) {
    throw new Error(`pages has no subject with id ${subject.id}`);
  }
  return page.link;
}

/** Returns "" if the vault has no file for `imagePath`. */
export function formatImageEmbed(
  { imagePaths }: VaultIndex,
  imagePath: string | null,
  width?: number,
): string {
  const path = imagePath === null ? undefined : imagePaths.get(imagePath);
  if (path === undefined) {
    return '';
  }
  return width === undefined ? `![[${path}]]` : `![[${path}|${width}]]`;
}
