export type RowProblemCode = 'unclosedQuote' | 'extraCells' | 'missingCells';

export type BookListProblem =
  | { code: 'archive' | 'binary' | 'markup' | 'unsupportedEncoding' }
  | { code: 'empty' | 'noTitles' | 'emptyTitleColumn' }
  | { code: 'tooLarge' | 'tooManyBooks' | 'tooManyLines'; limit: number }
  | { code: 'missingTitleColumn' | 'repeatedTitleColumn'; excerpt: string }
  | { code: RowProblemCode; lineNumber: number; excerpt: string };

const MAX_EXCERPT_LENGTH = 60;

/** Returns the start of the first line of `text`, to quote in an error message. */
export function createExcerpt(text: string): string {
  const [line = ''] = text.split('\n', 1);
  return line.length > MAX_EXCERPT_LENGTH ? `${line.slice(0, MAX_EXCERPT_LENGTH)}…` : line;
}

function describeProblem(problem: BookListProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'The input contains no books.';
    case 'archive':
      return 'The input is a workbook, document or archive. Export it as CSV or plain text.';
    case 'binary':
      return 'The input is not text. Expected CSV or plain text in UTF-8.';
    case 'markup':
      return 'The input is HTML, XML, JSON or RTF. Expected CSV or plain text.';
    case 'unsupportedEncoding':
      return 'The input has an unsupported or mixed text encoding. Save it as UTF-8.';
    case 'noTitles':
      return 'The input holds numbers, links or paragraphs. Expected one book title per line.';
    case 'emptyTitleColumn':
      return 'The title column is empty in every row.';
    case 'tooLarge':
      return `The input exceeds the limit of ${problem.limit} MB.`;
    case 'tooManyBooks':
      return `The input exceeds the limit of ${problem.limit} books.`;
    case 'tooManyLines':
      return `The input exceeds the limit of ${problem.limit} lines.`;
    case 'missingTitleColumn':
      return `The table has no "Title" column. Add a header row. First row: ${problem.excerpt}`;
    case 'repeatedTitleColumn':
      return `The table has several title columns. Rename all but one. Header: ${problem.excerpt}`;
    case 'unclosedQuote':
      return `Line ${problem.lineNumber} has an unbalanced quotation mark: ${problem.excerpt}`;
    case 'missingCells':
      return `Line ${problem.lineNumber} ends before its status column. The file is truncated or a cell has an unquoted line break: ${problem.excerpt}`;
    case 'extraCells':
      return `Line ${problem.lineNumber} has more cells than the header. Quote each value that contains the separator: ${problem.excerpt}`;
  }
}

/** The input as a whole cannot be read as a book list. */
export class BookListError extends Error {
  override readonly name = 'BookListError';
  readonly problem: BookListProblem;

  constructor(problem: BookListProblem) {
    super(describeProblem(problem));
    this.problem = problem;
  }
}
