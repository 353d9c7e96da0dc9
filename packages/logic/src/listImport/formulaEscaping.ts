// A formula can also start after a semicolon, where many locales' spreadsheets split a line.
// Apostrophes that already precede one are escaped too, which makes the escaping reversible.
const FORMULA_START = /(^|;)(?='*\s*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START = /(^|;)'(?='*\s*[=+\-@＝＋－＠])/g;

/** Inserts the apostrophe that makes a spreadsheet show a formula as text. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA_START, '$1');
}
