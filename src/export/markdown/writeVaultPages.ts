import type { YieldPoint } from '../../domain/longTask';
import { isEntry } from '../utils/subjects';
import { formatEntryPage, formatMapPage } from './subjectPages';
import type { VaultIndex } from './vaultIndex';
import { formatHomePage, formatTimelinePage } from './worldPages';

/** Passes each Markdown file to `writePage`, so that only one is in memory at a time. */
export async function writeVaultPages(
  index: VaultIndex,
  writePage: (path: string, text: string) => Promise<void>,
  yieldPoint: YieldPoint,
): Promise<void> {
  await writePage(`${index.homeBaseName}.md`, formatHomePage(index));
  await writePage(`${index.timelineBaseName}.md`, await formatTimelinePage(index, yieldPoint));
  for (const { subject, directory, baseName } of index.pages.values()) {
    const text = isEntry(subject) ? formatEntryPage(index, subject) : formatMapPage(index, subject);
    await writePage(`${directory}/${baseName}.md`, text);
    await yieldPoint();
  }
}
