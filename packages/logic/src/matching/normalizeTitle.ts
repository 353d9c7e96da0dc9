/** Apostrophes, the trademark sign (which decomposes to letters) and invisible characters. */
const REMOVED_CHARACTERS = /['‘’ʼ`´＇™\p{Cf}]/gu;
/** In other scripts a combining mark is part of the letter, as in й or が. */
const ACCENTS = /([a-zæøα-ω])[\u0300-\u036f]+/g;
const SEPARATORS = /(?:[^\p{L}\p{N}\p{M}]\p{M}*)+/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;
const LEADING_ARTICLE = /^(?:the|an?) /;
const IDEOGRAPHS = /[\u3400-\u9fff]/g;

/** Letters that Unicode does not decompose. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '&': ' and ',
};
const RESPELLED_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

/** Lowercases `text`, strips its accents and punctuation, and collapses its spaces. */
export function normalizeText(text: string): string {
  // Most text is ASCII, for which the Unicode steps below are costly and change nothing.
  if (PRINTABLE_ASCII.test(text)) {
    return text
      .toLowerCase()
      .replace(/['`]/g, '')
      .replace(/&/g, ' and ')
      .replace(/[^a-z0-9]+/g, ' ')
      .trim();
  }
  return text
    .replace(REMOVED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '$1')
    .replace(RESPELLED_CHARACTERS, (character) => PLAIN_SPELLINGS[character] ?? character)
    .replace(SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns a book's `normTitle`. */
export function normalizeTitle(title: string): string {
  return normalizeText(title).replace(LEADING_ARTICLE, '');
}

/** Splits `text` into normalized words. Chinese has no spaces, so each ideograph is a token. */
export function splitTokens(text: string): string[] {
  return normalizeText(text).replace(IDEOGRAPHS, ' $& ').split(' ').filter(Boolean);
}

/** An ideograph carries about as much information as three Latin letters. */
export function getTokenWeight(token: string): number {
  return token.length * (token >= '\u3400' ? 3 : 1);
}
