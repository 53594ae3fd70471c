const TITLE_PATTERN =
  /^(the|king|queen|prince|princess|lord|lady|sir|captain|brother|sister|mrs?\.?|dr\.?) +/i;

function getShortName(name: string): string {
  return name.replace(TITLE_PATTERN, '').split(/[\s・]/)[0] ?? name;
}

/** Returns one word of each name, or the full names if those words are equal. */
export function shortenNames(firstName: string, secondName: string): [string, string] {
  const first = getShortName(firstName);
  const second = getShortName(secondName);
  return first === second ? [firstName, secondName] : [first, second];
}
