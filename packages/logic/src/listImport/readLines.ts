import { assertBookCount } from './limits';
import { createEntry, createHeadingEntry, MAX_ENTRY_LENGTH, type ListEntry } from './listEntry';
import { splitTitleAndAuthor } from './splitTitleAndAuthor';

/** A non-blank line, and the underline below it if it has one. */
const LINE = /(\S.*)(\n[ \t]*[-=_~]{3,}[ \t]*$)?/gm;
const HORIZONTAL_RULE = /^[-=_~*•\s]+$/;
const MARKDOWN_HEADING = /^#{1,6}\s+/;
const BULLET = /^(?:[-*+–—>]\s|[•◦▪▫‣⁃·●○■])\s*/;
const ITEM_NUMBER = /^(?:[(#]?\d{1,5}[.)](?:\s+|$)|\d{1,3}[.)](?=\p{Lu}))/u;
const CHECKBOX = /^(?:\[[ xX]?\]|[☐☑☒□✓✔✅⬜]\uFE0F?)\s*/u;
const MARKDOWN_LINK = /\[([^[\]]+)\]\(https?:[^()\s]*\)/g;
const EMPHASIS_OR_QUOTES = /^[*_"“]{1,3}([^*_"“”]+)[*_"”]{1,3}$/;

export function removeListMarkers(line: string): string {
  return line.replace(BULLET, '').replace(ITEM_NUMBER, '').replace(CHECKBOX, '');
}

function removeEmphasis(text: string): string {
  return text.replace(EMPHASIS_OR_QUOTES, '$1');
}

function readLine(line: string, isUnderlined: boolean): ListEntry {
  const itemText = removeListMarkers(line);
  const isListItem = itemText !== line;
  if (!isListItem && (isUnderlined || MARKDOWN_HEADING.test(line) || line.endsWith(':'))) {
    return createHeadingEntry(line.replace(MARKDOWN_HEADING, ''));
  }
  const text = removeEmphasis(itemText.replace(MARKDOWN_LINK, '$1'));
  const parts = splitTitleAndAuthor(text);
  if (!parts) return createEntry(text);
  const entry = createEntry(removeEmphasis(parts.title), removeEmphasis(parts.author));
  return { ...entry, unsplitText: text };
}

/** Reads a typed or pasted list that has one book per line. */
export function readLines(text: string): ListEntry[] {
  const entries: ListEntry[] = [];
  for (const [, rawLine = '', underline] of text.matchAll(LINE)) {
    const line = rawLine.slice(0, MAX_ENTRY_LENGTH).trimEnd();
    if (HORIZONTAL_RULE.test(line)) continue;
    const entry = readLine(line, underline !== undefined);
    if (entry.title !== '') entries.push(entry);
    assertBookCount(entries.length);
  }
  return entries;
}
