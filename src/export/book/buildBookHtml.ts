import { createYieldPoint } from '../../domain/longTask';
import type { World } from '../../domain/schemas/worldSchemas';
import { isEntry } from '../utils/subjects';
import { createBook, type Book } from './bookContext';
import type { BookOptions, BookSection } from './bookPlan';
import { buildStyleSheet, type FontFace } from './bookStyles';
import { markup, type Markup } from './markup';
import { renderChart } from './renderChart';
import { renderEntry } from './renderEntry';
import { renderContents, renderCover } from './renderFrontPages';
import { renderMap } from './renderMap';
import { renderTimeline } from './renderTimeline';

interface BookAssets {
  fontFaces: readonly FontFace[];
  /** Data URIs by `imagePath`. An image that is absent gets a placeholder. */
  imageUris: ReadonlyMap<string, string>;
}

function* renderSection(
  book: Book,
  section: BookSection,
  sectionNumber: number,
): Generator<Markup> {
  yield markup`
<section id="${section.id}" class="${section.id}">
<header class="section-heading">
  <span class="section-number">${sectionNumber}</span><h2>${section.title}</h2><p>${section.caption}</p>
</header>`;
  if (section.id === 'timeline') {
    yield* renderTimeline(book);
  }
  if (section.id === 'chart') {
    yield* renderChart(book, section.entries);
  }
  for (const subject of section.subjects) {
    yield isEntry(subject) ? renderEntry(book, subject) : renderMap(book, subject);
  }
  yield markup`</section>`;
}

/** Returns a self-contained HTML document for A4 pages. It runs no script and loads no URL. */
export async function buildBookHtml(
  world: World,
  options: BookOptions,
  { fontFaces, imageUris }: BookAssets,
  yieldPoint = createYieldPoint(),
): Promise<string> {
  const book = createBook(world, options, imageUris);
  await yieldPoint(0);
  const parts = [renderCover(book), renderContents(book)];
  for (const [index, section] of book.sections.entries()) {
    for (const part of renderSection(book, section, index + 1)) {
      parts.push(part);
      await yieldPoint(index / book.sections.length);
    }
  }
  return markup`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
<title>${world.name}</title>
<style>${{ html: buildStyleSheet(fontFaces) }}</style>
</head>
<body>${parts}</body>
</html>`.html;
}
