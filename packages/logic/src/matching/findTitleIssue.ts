import { splitTokens } from './normalizeTitle';
import { createTitlePatterns, type TitlePattern } from './titlePatterns';

export type TitleIssue = 'too-short' | 'unsupported-script';

/** The bundled model reads Latin letters, digits and Chinese characters. */
const READABLE_TOKEN = /^[a-z0-9\u00c0-\u024f\u3400-\u9fff]+$/;

/** Returns why no scan can ever find `title`, or null when one can. */
export function findTitleIssue(title: string): TitleIssue | null {
  const patterns = createTitlePatterns(title);
  if (patterns.length === 0 && splitTokens(title).every((token) => READABLE_TOKEN.test(token)))
    return 'too-short';
  return patterns.some(isReadable) ? null : 'unsupported-script';
}

function isReadable({ significantTokens, requiredCount }: TitlePattern): boolean {
  return significantTokens.filter((token) => READABLE_TOKEN.test(token)).length >= requiredCount;
}
