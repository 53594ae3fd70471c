import { resolveMention } from '../../domain/mentions/mentionBindings';
import { MENTION_PATTERN } from '../../domain/mentions/mentionSyntax';
import { listEntryStats } from '../../domain/queries/entryStats';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { WorldMap } from '../../domain/schemas/mapSchemas';
import { joinDetails } from '../../domain/text';
import { listReferenceGroups, listTextFields, type Reference } from '../utils/entryProfile';
import { listPinnedEntries, type PinnedEntry } from '../utils/pinnedEntries';
import { formatFrontMatter, getEntryProperties } from './frontMatter';
import {
  escapeLine,
  escapeLines,
  escapeNotesPart,
  formatList,
  formatSection,
  joinBlocks,
  normalizeNoteLines,
} from './markdownText';
import { formatImageEmbed, formatLink, type VaultIndex } from './vaultIndex';

const ENTRY_IMAGE_WIDTH = 240;

/** A mention without a target becomes its label, so that the vault has no broken link. */
function formatNotes(index: VaultIndex, { notes, mentions }: Entry): string {
  function formatMentionLabel(label: string): string {
    const target = resolveMention(index.world, mentions, label.trim());
    return target ? formatLink(index, target) : escapeLine(label);
  }

  // `split` puts the captured labels at the odd indexes.
  return normalizeNoteLines(notes)
    .split(MENTION_PATTERN)
    .map((part, partIndex) =>
      partIndex % 2 === 1 ? formatMentionLabel(part) : escapeNotesPart(part),
    )
    .join('');
}

function formatReferences(index: VaultIndex, references: readonly Reference[]): string {
  return formatList(
    references.map(({ target, prefix, detail = '', note = '' }) => {
      const link = formatLink(index, target);
      return joinDetails([
        prefix === undefined ? link : `${escapeLine(prefix)} ${link}`,
        escapeLines(joinDetails([detail, note])),
      ]);
    }),
  );
}

export function formatEntryPage(index: VaultIndex, entry: Entry): string {
  const fields = [...listEntryStats(index.world, entry), ...listTextFields(entry)];
  return joinBlocks([
    formatFrontMatter(getEntryProperties(entry)),
    `# ${escapeLine(entry.name)}`,
    formatImageEmbed(index, entry.imagePath, ENTRY_IMAGE_WIDTH),
    escapeLines(entry.summary),
    formatList(fields.map(({ label, value }) => `**${escapeLine(label)}:** ${escapeLines(value)}`)),
    formatSection('Notes', formatNotes(index, entry)),
    ...listReferenceGroups(index.world, entry).map(({ title, references }) =>
      formatSection(title, formatReferences(index, references)),
    ),
  ]);
}

function describePin({ pin, entry }: PinnedEntry): Reference {
  const detail = `${Math.round(pin.x * 100)}% across, ${Math.round(pin.y * 100)}% down`;
  return { target: entry, detail, note: pin.note };
}

export function formatMapPage(index: VaultIndex, map: WorldMap): string {
  const references = listPinnedEntries(index.world, map).map(describePin);
  return joinBlocks([
    formatFrontMatter({ name: map.name, type: 'map' }),
    `# ${escapeLine(map.name)}`,
    formatImageEmbed(index, map.imagePath),
    formatSection('Pins', formatReferences(index, references)),
  ]);
}
