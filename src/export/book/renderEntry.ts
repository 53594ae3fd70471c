import { listEntryStats } from '../../domain/queries/entryStats';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { joinDetails } from '../../domain/text';
import {
  describeCategory,
  listReferenceGroups,
  listTextFields,
  type Reference,
} from '../utils/entryProfile';
import { isEntry } from '../utils/subjects';
import { renderName, type Book } from './bookContext';
import { markup, type Content, type Markup } from './markup';
import { renderNotes } from './renderNotes';
import { renderPicture } from './renderPicture';

/** About half a page. Keeping a longer article in one piece would leave most of a page blank. */
const MAX_UNBROKEN_HTML_LENGTH = 3_500;

function renderFact(label: string, value: Content): Markup {
  return markup`<tr><th>${label}</th><td>${value}</td></tr>`;
}

function renderReference(
  book: Book,
  { target, prefix, detail = '', note = '' }: Reference,
): Markup {
  const suffix = book.options.includesNotes ? joinDetails([detail, note]) : detail;
  const hasDetail = prefix !== undefined || suffix !== '';
  return markup`<span class="reference ${hasDetail && 'detailed'}">${[
    prefix !== undefined && markup`<small>${prefix}</small> `,
    renderName(book, target),
    suffix !== '' && markup` <small>${suffix}</small>`,
  ]}</span>`;
}

function renderFacts(book: Book, entry: Entry): Markup {
  const fieldRows = listTextFields(entry).map(({ label, value }) =>
    renderFact(label, markup`<p class="text" dir="auto">${value.trim() || '–'}</p>`),
  );
  const referenceRows = listReferenceGroups(book.world, entry).map(({ title, references }) => {
    const items = references
      .filter(({ target }) => !isEntry(target) || book.isIncluded(target))
      .map((reference) => renderReference(book, reference));
    return items.length > 0 && renderFact(title, items);
  });
  return markup`<table class="facts">${fieldRows}${referenceRows}</table>`;
}

export function renderEntry(book: Book, entry: Entry): Markup {
  const articleNumber = book.articleNumbers.get(entry);
  const stats = listEntryStats(book.world, entry).map(
    ({ label, value }) => markup`<tr><th>${label}</th><td>${value}</td></tr>`,
  );
  const body = markup`${book.options.includesNotes && renderNotes(book, entry)}${renderFacts(book, entry)}`;
  const isShort = body.html.length <= MAX_UNBROKEN_HTML_LENGTH;
  return markup`
<article id="article-${articleNumber}" class="entry ${isShort && 'unbroken'}">
  <aside>${renderPicture(book, entry)}<table class="stats">${stats}</table></aside>
  <div class="entry-text">
    <header>
      <p class="kicker"><span class="article-number">${articleNumber}</span>${describeCategory(entry)}</p>
      <h3 dir="auto">${entry.name}</h3>
      <p class="summary text" dir="auto">${entry.summary.trim()}</p>
    </header>
    ${body}
  </div>
</article>`;
}
