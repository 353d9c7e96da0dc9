const EXPLICIT_SEPARATOR = /^(.*\S)(?: *\t|\s+--\s)\s*(?:by\s+)?(\S.*)$/i;
/** The greedy title makes the last separator win: "Death by Water by Kenzaburō Ōe". */
const AMBIGUOUS_SEPARATOR = /^(.*\S)\s+(by|[-–—])\s+(\S.*)$/i;
const TRAILING_SEPARATOR = /(?:,|\s[-–—])$/;

/** Words that follow "by" in titles but do not start a name. */
const NON_NAME_WORDS = new Set(
  'a an the me you him her us them it my your his its our their myself this that'.split(' '),
);

/** Detects "Stand by Me" and "Bird by Bird". */
function isByPartOfTitle(textBefore: string, textAfter: string): boolean {
  const previousWord = textBefore.toLowerCase().split(' ').at(-1);
  const [nextWord = ''] = textAfter.toLowerCase().split(' ');
  const startsWithInitials = /^A [A-Z]\b/.test(textAfter);
  return nextWord === previousWord || (NON_NAME_WORDS.has(nextWord) && !startsWithInitials);
}

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Splits a typed line such as "Emma by Jane Austen". Returns null when it is only a title. */
export function splitTitleAndAuthor(line: string): { title: string; author: string } | null {
  const [, explicitTitle, explicitAuthor] = EXPLICIT_SEPARATOR.exec(line) ?? [];
  if (explicitTitle && explicitAuthor) return { title: explicitTitle, author: explicitAuthor };

  const [, title, separator, author] = AMBIGUOUS_SEPARATOR.exec(line) ?? [];
  if (!title || !author || hasOpenParenthesis(title)) return null;
  if (separator?.toLowerCase() === 'by' && isByPartOfTitle(title, author)) return null;
  return { title: title.replace(TRAILING_SEPARATOR, ''), author };
}
