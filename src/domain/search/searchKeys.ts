import type { YieldPoint } from '../longTask';
import { memoizeByReference } from '../memoize';
import type { Entry } from '../schemas/entrySchemas';
import { foldText } from '../text';

const ENTRIES_PER_YIELD = 20;
/** A space or middle dot after a kana or an ideograph, which users often omit from a query. */
const OPTIONAL_SEPARATOR_PATTERN = /(?<=[\u3005-\u9FFF])[ ・·]/g;

/** The folded text of an entry, with its fields in descending order of relevance. */
export interface SearchKey {
  name: string;
  text: string;
  /** The index in `text` at which the tags, category, summary and custom fields start. */
  detailsIndex: number;
  notesIndex: number;
}

function appendUnseparatedNames(names: string): string {
  const unseparatedNames = names.replace(OPTIONAL_SEPARATOR_PATTERN, '');
  return unseparatedNames === names ? names : `${names}\n${unseparatedNames}`;
}

/** Cached per record, so an edit re-indexes only the edited entry. */
export const getSearchKey = memoizeByReference((entry: Entry): SearchKey => {
  const customFields = entry.customFields.map(({ label, value }) => `${label}: ${value}`);
  const name = foldText(entry.name);
  const names = appendUnseparatedNames(`${name}\n${foldText(entry.aliases.join('\n'))}`);
  const details = foldText(
    [...entry.tags, entry.categoryText, entry.summary, ...customFields].join('\n'),
  );
  return {
    name,
    text: [names, details, foldText(entry.notes)].join('\n'),
    detailsIndex: names.length + 1,
    notesIndex: names.length + details.length + 2,
  };
});

/** Computes the search key of each of `entries` in time slices. */
export async function warmSearchKeys(
  entries: readonly Entry[],
  yieldPoint: YieldPoint,
): Promise<void> {
  for (let index = 0; index < entries.length; index += ENTRIES_PER_YIELD) {
    entries.slice(index, index + ENTRIES_PER_YIELD).forEach(getSearchKey);
    await yieldPoint();
  }
}

/** Returns the folded words of `query`. */
export function splitQuery(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}
