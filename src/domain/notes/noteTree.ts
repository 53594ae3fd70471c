/** A run of text with one style. For a mention, `text` is its label. */
export interface NoteSpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isMention: boolean;
}

interface NoteListItem {
  /** A bullet, or the number as it was typed, such as "120.". */
  marker: string;
  blocks: NoteBlock[];
}

export type NoteBlock =
  | { kind: 'paragraph'; spans: NoteSpan[] }
  | { kind: 'heading'; level: number; spans: NoteSpan[] }
  | { kind: 'quote'; blocks: NoteBlock[] }
  | { kind: 'list'; items: NoteListItem[] }
  | { kind: 'rule' };

export function createPlainSpan(text: string): NoteSpan {
  return { text, isBold: false, isItalic: false, isMention: false };
}

/** Returns the spans of `blocks` in reading order, with list markers and line breaks as text. */
export function flattenBlocks(blocks: readonly NoteBlock[]): NoteSpan[] {
  return blocks.flatMap((block) => {
    switch (block.kind) {
      case 'paragraph':
      case 'heading':
        return [...block.spans, createPlainSpan('\n')];
      case 'quote':
        return flattenBlocks(block.blocks);
      case 'list':
        return block.items.flatMap((item) => [
          createPlainSpan(`${item.marker} `),
          ...flattenBlocks(item.blocks),
        ]);
      case 'rule':
        return [];
    }
  });
}
