import { splitTokens } from './normalizeTitle';

const AUTHOR_SEPARATOR = /[;&/]|\s(?:and|with)\s/i;
const PARENTHESES = /\([^)]*\)/g;
const NAME_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv', 'phd', 'md', 'et', 'al']);
const IDEOGRAPHIC_NAME = /^[\u3400-\u9fff]{2,}$/;

export interface AuthorName {
  tokens: string[];
  surnames: string[];
}

export function parseAuthorName(author: string): AuthorName {
  return { tokens: splitTokens(author), surnames: getSurnames(author) };
}

/** Returns the surnames in "Frank Herbert", "Herbert, Frank" or a list of such names. */
export function getSurnames(author: string): string[] {
  return author
    .replace(PARENTHESES, ' ')
    .split(AUTHOR_SEPARATOR)
    .flatMap((names) => {
      const parts = names.split(',').map(splitTokens);
      // After a comma come given names, unless both sides of it are full names.
      const isInverted = parts[0]?.length === 1;
      return parts.filter((tokens, index) => index === 0 || (!isInverted && tokens.length > 1));
    })
    .flatMap(selectSurname);
}

function selectSurname(tokens: string[]): string[] {
  // A Chinese surname is one common character, so only the full name is evidence.
  const fullName = tokens.join('');
  if (IDEOGRAPHIC_NAME.test(fullName)) return [fullName];
  return tokens
    .filter((token) => token.length > 1 && !NAME_SUFFIXES.has(token) && !/\d/.test(token))
    .slice(-1);
}
