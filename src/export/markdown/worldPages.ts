import { groupBy } from '../../domain/groupBy';
import type { YieldPoint } from '../../domain/longTask';
import { runStepsInSlices } from '../../domain/steps';
import { joinDetails } from '../../domain/text';
import { describeMarker } from '../../domain/timeline/describeMarker';
import { listTimelineMarkersInSteps } from '../../domain/timeline/markerOrder';
import { listTimelineRows, type TimelineRow } from '../../domain/timeline/timelineRows';
import { formatPeriod, formatYear } from '../../domain/years';
import { formatFrontMatter } from './frontMatter';
import { escapeLine, formatList, formatSection, joinBlocks } from './markdownText';
import { formatImageEmbed, formatLink, type VaultIndex } from './vaultIndex';

export function formatHomePage(index: VaultIndex): string {
  const { name, yearLabel, currentYear, coverImagePath } = index.world;
  const pagesByDirectory = groupBy([...index.pages.values()], (page) => page.directory);
  return joinBlocks([
    formatFrontMatter({
      name,
      type: 'world',
      'year label': yearLabel || null,
      'current year': currentYear,
    }),
    `# ${escapeLine(name)}`,
    formatImageEmbed(index, coverImagePath),
    `Read the history in order: [[${index.timelineBaseName}]]`,
    ...[...pagesByDirectory].map(([directory, pages]) =>
      formatSection(directory, formatList(pages.map((page) => page.link))),
    ),
  ]);
}

function formatTimelineRow(index: VaultIndex, row: TimelineRow): string {
  const { yearLabel } = index.world;
  switch (row.kind) {
    case 'era':
      return `\n## ${escapeLine(joinDetails([row.era.name, formatPeriod(row.period, yearLabel)]))}\n`;
    case 'undated':
      return '\n## Undated\n';
    case 'marker': {
      const { entry, year } = row.marker;
      const { label, detail } = describeMarker(row.marker);
      const yearText = year === null ? '' : `**${escapeLine(formatYear(year, yearLabel))}**`;
      return `- ${joinDetails([yearText, formatLink(index, entry), escapeLine(label), detail])}`;
    }
  }
}

export async function formatTimelinePage(
  index: VaultIndex,
  yieldPoint: YieldPoint,
): Promise<string> {
  const lines = ['# Timeline'];
  const markers = await runStepsInSlices(listTimelineMarkersInSteps(index.world), yieldPoint);
  for (const row of listTimelineRows(markers, index.world.eras)) {
    await yieldPoint();
    lines.push(formatTimelineRow(index, row));
  }
  return `${lines.join('\n')}\n`;
}
