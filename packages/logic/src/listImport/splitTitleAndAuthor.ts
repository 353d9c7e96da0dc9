const EXPLICIT_SEPARATOR = /\t+|\s--\s/;
const AMBIGUOUS_SEPARATOR = /\s(?:([Bb][Yy])|[-–—])(?=\s)/g;
/** A line with a subtitle or a series is a catalogue's title, in which such a dash is punctuation. */
const UNSPACED_DASH = /^([^:]*\S)(?:--|—)(\p{Lu}[^:#]{1,60})$/u;
const CREDIT = '(?:written|edited|translated|illustrated|narrated)';
/** Such as " - 1965", " - signed copy" or ", translated by Emily Wilson". */
const TRAILING_NOTE = new RegExp(`(?:\\s[-–—]\\s[a-z\\d$£€]|,?\\s${CREDIT} by\\s).*`);
const TRAILING_SEPARATOR = new RegExp(`(?:,|\\s[-–—])?(?:\\s${CREDIT})?$`);
const LEADING_BY = /^by\s+/i;
/** Such as "Randomness: The Hidden Role of Chance" or "Honor (Born in Blood, #1)". */
const WORD_BEFORE_SUBTITLE_OR_SERIES = /^\S+(?::|\s\([^()]*#)/;
/** Such as "by A A Milne" or "by The Beatles". */
const NAME_THAT_STARTS_WITH_ARTICLE = /^by (?:A\.|A [A-Z]\b|The )/;

/** Words that follow "by" in titles but do not start a name. */
const NON_NAME_WORDS = new Set([
  ...'a an the any one this that in on with'.split(' '),
  ...'me you him her us them it my your his its our their'.split(' '),
  ...'myself yourself himself herself itself'.split(' '),
  ...'night midnight moonlight candlelight morning fire water heart hand'.split(' '),
  ...'accident choice design numbers northwest side step'.split(' '),
]);

interface TitleAndAuthor {
  title: string;
  author: string;
}

/** Detects "Stand by Me", "Bird by Bird" and "Counting by 7s". */
function isByPartOfTitle(textBefore: string, by: string, textAfter: string): boolean {
  if (NAME_THAT_STARTS_WITH_ARTICLE.test(`${by} ${textAfter}`)) return false;
  const [nextWord = ''] = textAfter.toLowerCase().split(/\s/);
  return (
    NON_NAME_WORDS.has(nextWord) ||
    /^\d/.test(nextWord) ||
    nextWord === textBefore.toLowerCase() ||
    textAfter === textBefore.split(' ').at(-1) ||
    WORD_BEFORE_SUBTITLE_OR_SERIES.test(textAfter)
  );
}

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Takes the first two parts, since any further ones are notes. */
function splitAtExplicitSeparator(line: string): TitleAndAuthor | null {
  const [title, author] = line.split(EXPLICIT_SEPARATOR).map((part) => part.trim());
  return title && author ? { title, author: author.replace(LEADING_BY, '') } : null;
}

/** The last separator wins: "Surprised by Joy by C. S. Lewis". */
function splitAtAmbiguousSeparator(line: string): TitleAndAuthor | null {
  for (const match of [...line.matchAll(AMBIGUOUS_SEPARATOR)].reverse()) {
    const [separator, by] = match;
    const title = line.slice(0, match.index).trim();
    const author = line.slice(match.index + separator.length).trim();
    if (!title || !author || hasOpenParenthesis(title)) continue;
    if (by && isByPartOfTitle(title, by, author)) continue;
    return { title: title.replace(TRAILING_SEPARATOR, ''), author };
  }
  return null;
}

function splitAtUnspacedDash(line: string): TitleAndAuthor | null {
  const [, title, author] = UNSPACED_DASH.exec(line) ?? [];
  return title && author ? { title, author } : null;
}

/** Splits a typed line such as "Emma by Jane Austen". Returns null when it is only a title. */
export function splitTitleAndAuthor(line: string): TitleAndAuthor | null {
  return (
    splitAtExplicitSeparator(line) ??
    splitAtAmbiguousSeparator(line.replace(TRAILING_NOTE, '')) ??
    splitAtAmbiguousSeparator(line) ??
    splitAtUnspacedDash(line)
  );
}
