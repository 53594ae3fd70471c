import { formatYear } from '../../domain/years';
import { getInitials } from '../../shared/images/getInitials';
import { getCoverGradient } from '../../shared/theme/coverGradients';
import type { Book } from './bookContext';
import type { BookSection } from './bookPlan';
import { markup, type Markup } from './markup';

/** A longer name is set in smaller type. */
const MAX_SHORT_TITLE_LENGTH = 24;

function renderCoverArt({ world, findImageUri }: Book): Markup {
  const imageUri = findImageUri(world.coverImagePath);
  if (imageUri !== undefined) {
    return markup`<img class="cover-art" alt="" src="${imageUri}">`;
  }
  const gradient = `linear-gradient(${getCoverGradient(world.id).join(', ')})`;
  return markup`
<div class="cover-art" style="background: ${gradient}">
  <div class="cover-initial">${getInitials(world.name, 1)}</div>
</div>`;
}

export function renderCover(book: Book): Markup {
  const { name, currentYear, yearLabel } = book.world;
  return markup`
<div class="cover">
  ${renderCoverArt(book)}
  <div class="cover-text">
    <p class="kicker">World book</p>
    <h1 class="${name.length > MAX_SHORT_TITLE_LENGTH && 'long'}" dir="auto">${name}</h1>
    ${currentYear !== null && markup`<p>As it stands in ${formatYear(currentYear, yearLabel)}</p>`}
  </div>
  <div class="cover-bars">${book.sections.map(({ id }) => markup`<span class="${id}"></span>`)}</div>
</div>`;
}

function renderContentsSection(book: Book, section: BookSection, sectionNumber: number): Markup {
  const links = section.subjects.map((subject) => {
    const articleNumber = book.articleNumbers.get(subject);
    return markup`<a href="#article-${articleNumber}"><b>${articleNumber}</b><bdi>${subject.name}</bdi></a>`;
  });
  return markup`
<div class="contents-section ${section.id}">
  <h3><small>${section.caption}</small>
    <a href="#${section.id}"><span class="badge">${sectionNumber}</span>${section.title}</a></h3>
  <div class="contents-links">${links}</div>
</div>`;
}

export function renderContents(book: Book): Markup {
  const sections = book.sections.map((section, index) =>
    renderContentsSection(book, section, index + 1),
  );
  return markup`<nav><h2>Contents</h2>${sections}</nav>`;
}
