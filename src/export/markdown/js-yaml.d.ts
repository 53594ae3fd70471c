/** The package ships no types. */
declare module 'js-yaml' {
  /** A `lineWidth` of -1 folds no line. */
  export function dump(value: unknown, options: { lineWidth: number }): string;
  export function load(text: string): unknown;
}
