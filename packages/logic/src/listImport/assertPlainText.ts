import { BookListError } from './BookListError';

const SAMPLE_LENGTH = 4096;
/** ZIP (.xlsx, .ods, .docx, .numbers) and OLE (.xls, .doc). */
const ARCHIVE_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const MARKUP_START = /^\s*(?:<[!?]|<(?:html|svg|table|meta)\b|\{\s*["\\}]|\[\s*[{"])/i;
const CONTROL_CHARACTERS = /(?![\t\n\r])\p{Cc}/gu;
const MAX_CONTROL_CHARACTER_FRACTION = 0.05;

export function assertPlainText(text: string): void {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (ARCHIVE_SIGNATURES.some((signature) => sample.startsWith(signature))) {
    throw new BookListError({ code: 'archive' });
  }
  const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (sample.startsWith('%PDF-') || controlCount > sample.length * MAX_CONTROL_CHARACTER_FRACTION) {
    throw new BookListError({ code: 'binary' });
  }
  if (MARKUP_START.test(sample)) throw new BookListError({ code: 'markup' });
}
