import { writableFieldSchemas } from '@spinehound/types';

/** Whitespace, control characters and unpaired surrogates. */
const BLANK_CHARACTERS = /[\s\p{Cc}\p{Cs}]+/gu;

const fieldSchemas = writableFieldSchemas.wantedBook.shape;

export interface BookValues {
  title: string;
  author: string | null;
}

export type BookError = 'titleMissing' | 'titleTooLong' | 'authorTooLong';
type BookErrors = Partial<Record<keyof BookValues, BookError>>;

/** Converts a typed or imported title or author to one trimmed line of composed characters. */
export function cleanBookText(text: string): string {
  return text.replace(BLANK_CHARACTERS, ' ').trim().normalize('NFC');
}

/** Checks cleaned values against the schemas that the server applies. */
export function findBookErrors({ title, author }: BookValues): BookErrors {
  const errors: BookErrors = {};
  if (title === '') errors.title = 'titleMissing';
  else if (!fieldSchemas.title.safeParse(title).success) errors.title = 'titleTooLong';
  if (!fieldSchemas.author.safeParse(author).success) errors.author = 'authorTooLong';
  return errors;
}
