import { resolveMention } from '../../domain/mentions/mentionBindings';
import type { NoteBlock, NoteSpan } from '../../domain/notes/noteTree';
import { parseNotes } from '../../domain/notes/parseNotes';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { renderName, type Book } from './bookContext';
import { markup, type Content, type Markup } from './markup';

export function renderNotes(book: Book, { notes, mentions }: Entry): Markup {
  function renderSpan({ text, isBold, isItalic, isMention }: NoteSpan): Content {
    const target = isMention && resolveMention(book.world, mentions, text);
    const content = target ? renderName(book, target) : text;
    const emphasized = isItalic ? markup`<em>${content}</em>` : content;
    return isBold ? markup`<strong>${emphasized}</strong>` : emphasized;
  }

  function renderBlock(block: NoteBlock): Content {
    switch (block.kind) {
      case 'paragraph':
        return markup`<p class="text" dir="auto">${block.spans.map(renderSpan)}</p>`;
      case 'heading':
        return markup`<h4 class="level-${block.level}" dir="auto">${block.spans.map(renderSpan)}</h4>`;
      case 'quote':
        return markup`<blockquote>${block.blocks.map(renderBlock)}</blockquote>`;
      case 'list':
        return markup`<ul>${block.items.map(
          ({ marker, blocks }) =>
            markup`<li><span class="list-marker">${marker}</span>${blocks.map(renderBlock)}</li>`,
        )}</ul>`;
      case 'rule':
        return markup`<hr>`;
    }
  }

  return markup`<div class="notes">${parseNotes(notes).map(renderBlock)}</div>`;
}
