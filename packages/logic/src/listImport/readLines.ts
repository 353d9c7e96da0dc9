import { normalizeText } from '../matching';
import { assertBookCount } from './limits';
import { createEntry, createHeadingEntry, MAX_ENTRY_LENGTH, type ListEntry } from './listEntry';
import { normalizeItemNumbers, removeListMarkers } from './listMarkers';
import { splitTitleAndAuthor } from './splitTitleAndAuthor';

const UNDERLINE = /^[-=_~—─]{3,}$/;
const BLANK_LINE_OR_RULE = /^[-=_~—─*•\s]*$/;
const MARKDOWN_HEADING = /^#{1,6}\s+/;
/** The normalized first lines that name a list without being marked as headings. */
const LIST_NAME_PATTERNS = [
  '(books )?((i )?want )?to (read|buy|find|get)',
  '(reading|book|wish) ?list',
  '(book )?titles?( (by )?author)?',
  'books',
  'tbr',
];
const LIST_NAME = new RegExp(`^(my )?(${LIST_NAME_PATTERNS.join('|')})( list)?( \\d{4})?$`);
const MARKDOWN_LINK = /\[([^[\]]+)\]\(https?:[^()\s]*\)/g;
const TRAILING_LINK_OR_RECOMMENDATION = /(?:,|\s[-–—])?\s\(?(?:https?:\/\/|recommended by\s).*/;
const EMPHASIS_OR_QUOTES = /^(?:[*_~"“]{1,3}([^*_~"“”]+)[*_~"”]{1,3}|['‘](.+)['’])$/;

function removeEmphasis(text: string): string {
  return text.replace(EMPHASIS_OR_QUOTES, '$1$2');
}

function isHeading(line: string, isFirstLine: boolean, nextLine = ''): boolean {
  if (isFirstLine && LIST_NAME.test(normalizeText(line))) return true;
  const isListItem = removeListMarkers(line) !== line;
  if (isListItem) return false;
  return UNDERLINE.test(nextLine) || MARKDOWN_HEADING.test(line) || line.endsWith(':');
}

function readBookLine(line: string): ListEntry {
  const text = removeEmphasis(
    removeListMarkers(line)
      .replace(MARKDOWN_LINK, '$1')
      .replace(TRAILING_LINK_OR_RECOMMENDATION, ''),
  );
  const parts = splitTitleAndAuthor(text);
  if (!parts) return createEntry(text);
  const entry = createEntry(removeEmphasis(parts.title), removeEmphasis(parts.author));
  return { ...entry, unsplitText: text };
}

/** Reads a typed or pasted list that has one book per line. */
export function readLines(text: string): ListEntry[] {
  const lines = normalizeItemNumbers(
    text.split('\n').map((line) => line.trim().slice(0, MAX_ENTRY_LENGTH)),
  );
  const entries: ListEntry[] = [];
  for (const [index, line] of lines.entries()) {
    if (BLANK_LINE_OR_RULE.test(line)) continue;
    const entry = isHeading(line, entries.length === 0, lines[index + 1])
      ? createHeadingEntry(line.replace(MARKDOWN_HEADING, ''))
      : readBookLine(line);
    if (entry.title !== '') entries.push(entry);
    assertBookCount(entries.length);
  }
  return entries;
}
