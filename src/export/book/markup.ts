/** HTML that is safe to insert into a document. A plain string is always text. */
export interface Markup {
  html: string;
}

/** `false` and `undefined` render nothing. */
export type Content = Markup | string | number | false | undefined | Content[];

const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

function toHtml(content: Content): string {
  if (content === false || content === undefined) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(toHtml).join('');
  }
  if (typeof content === 'object') {
    return content.html;
  }
  return String(content).replace(
    SPECIAL_CHARACTER_PATTERN,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes each interpolated string, for an element or a quoted attribute. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: literals.map((literal, index) => literal + toHtml(values[index])).join('') };
}
