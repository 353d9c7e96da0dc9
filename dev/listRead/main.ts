import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { assertImportSize, readBookListFile } from '@spinehound/logic';

// Node 20 decodes Windows-1252 as ISO 8859-1, which loses "œ" and curly quotes. Browsers conform.
Object.assign(globalThis, { TextDecoder });

const ENCODING_WARNING =
  'Warning: the file is not UTF-8, so it was read as Windows-1252. If it uses another code page, such as Windows-1250, its accented letters are wrong: save it as UTF-8.';

function printBookList(filePath: string): void {
  assertImportSize(statSync(filePath).size);
  const { entries, isEncodingAssumed } = readBookListFile(readFileSync(filePath));
  if (isEncodingAssumed) console.error(ENCODING_WARNING);
  for (const { title, skipReason } of entries) {
    if (skipReason) console.error(`Skipped (${skipReason.code}): ${title}`);
  }
  const books = entries.filter((entry) => !entry.skipReason);
  console.log(JSON.stringify(books, ['title', 'author'], 2));
}

const [fileArgument, ...extraArguments] = process.argv.slice(2);
if (!fileArgument || extraArguments.length > 0) {
  console.error('Usage: npm run -s list:read -- FILE');
  process.exit(2);
}

try {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  printBookList(resolve(process.env.INIT_CWD ?? '', fileArgument));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(`Cannot read ${fileArgument}: ${error.message}`);
  process.exitCode = 1;
}
