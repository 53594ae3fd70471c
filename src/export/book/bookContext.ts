import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { createTagMatcher } from '../../domain/tags/tagQueries';
import { isEntry, sortByName, type Subject } from '../utils/subjects';
import {
  listAvailableSections,
  selectSections,
  type BookOptions,
  type BookSection,
} from './bookPlan';
import { markup, type Markup } from './markup';

/** What every part of the book needs in order to render. */
export interface Book {
  world: World;
  options: BookOptions;
  /** The selected sections, with their subjects in name order. */
  sections: BookSection[];
  /** For example "1.4". A printed page has no links, and the contents cannot know page numbers. */
  articleNumbers: Map<Subject, string>;
  isIncluded: (entry: Entry) => boolean;
  findImageUri: (imagePath: string | null) => string | undefined;
}

/** `imageUris` holds data URIs by `imagePath`. */
export function createBook(
  world: World,
  options: BookOptions,
  imageUris: ReadonlyMap<string, string>,
): Book {
  const sections = selectSections(listAvailableSections(world, options.tags), options).map(
    (section) => ({ ...section, subjects: sortByName(section.subjects) }),
  );
  const articleNumbers = new Map<Subject, string>();
  sections.forEach(({ subjects }, sectionIndex) =>
    subjects.forEach((subject, index) =>
      articleNumbers.set(subject, `${sectionIndex + 1}.${index + 1}`),
    ),
  );
  return {
    world,
    options,
    sections,
    articleNumbers,
    isIncluded: createTagMatcher(options.tags),
    findImageUri: (imagePath) => (imagePath === null ? undefined : imageUris.get(imagePath)),
  };
}

/** Returns the name of `subject` in its colour, as a link if the book has its article. */
export function renderName(book: Book, subject: Subject): Markup {
  const className = `name ${isEntry(subject) ? subject.type : 'map'}`;
  const articleNumber = book.articleNumbers.get(subject);
  return articleNumber === undefined
    ? markup`<span class="${className}" dir="auto">${subject.name}</span>`
    : markup`<a class="${className}" dir="auto" href="#article-${articleNumber}">${subject.name}</a>`;
}
