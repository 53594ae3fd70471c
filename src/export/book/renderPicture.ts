import type { Entry } from '../../domain/schemas/entrySchemas';
import { getInitials } from '../../shared/images/getInitials';
import type { Book } from './bookContext';
import { markup, type Markup } from './markup';

/** SVG path data in a 32 by 32 box: a shield, a gem, a flag and a castle. */
const EMBLEM_PATHS = {
  organisation: 'M16 3L27 7V16Q27 25 16 30Q5 25 5 16V7ZM16 3V30M5 15H27',
  item: 'M9 5H23L30 13L16 29L2 13ZM2 13H30M14 5L10 13L16 29L22 13L18 5',
  event: 'M7 30V3M7 5H28L23 12L28 19H7',
  location: 'M3 28V5H10V13H22V5H29V28ZM13 28V22Q16 16 19 22V28',
};

/** Returns the image of `entry`, or else its initials or the emblem of its type. */
export function renderPicture(book: Book, entry: Entry): Markup {
  const imageUri = book.findImageUri(entry.imagePath);
  if (imageUri !== undefined) {
    return markup`<img alt="" src="${imageUri}">`;
  }
  const placeholder =
    entry.type === 'character'
      ? getInitials(entry.name, 2)
      : markup`<svg viewBox="0 0 32 32"><path d="${EMBLEM_PATHS[entry.type]}"/></svg>`;
  return markup`<div class="placeholder">${placeholder}</div>`;
}
