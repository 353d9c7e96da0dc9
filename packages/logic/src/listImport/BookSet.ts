import { normalizeText } from '../matching';

const UNKNOWN_AUTHOR_KEY = '';

/** Word order is ignored, so that "Herbert, Frank" equals "Frank Herbert". */
function getAuthorKey(author: string | null): string {
  return author ? normalizeText(author).split(' ').sort().join(' ') : UNKNOWN_AUTHOR_KEY;
}

/** A set in which books with one title are equal unless they name different authors. */
export class BookSet {
  private readonly authorKeysByTitle = new Map<string, Set<string>>();

  add(titleKey: string, author: string | null): void {
    const authorKeys = this.authorKeysByTitle.get(titleKey) ?? new Set();
    this.authorKeysByTitle.set(titleKey, authorKeys.add(getAuthorKey(author)));
  }

  has(titleKey: string, author: string | null): boolean {
    const authorKeys = this.authorKeysByTitle.get(titleKey);
    if (!authorKeys) return false;
    return !author || authorKeys.has(UNKNOWN_AUTHOR_KEY) || authorKeys.has(getAuthorKey(author));
  }
}
