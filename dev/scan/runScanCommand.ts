import type { SpineMatch, WantedTitle } from '@spinehound/logic';
import type { SpineRead } from '@spinehound/types';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { drawScan } from './drawScan';

export interface ScanResult {
  spines: SpineRead[];
  matches: SpineMatch[];
}

export interface FileScanner {
  /** Does any set-up for an image, and returns the part of its scan that is timed. */
  prepare(imagePath: string): Promise<() => Promise<ScanResult>>;
  dispose(): Promise<void>;
}

type FileScannerFactory = (titles: WantedTitle[], isLive: boolean) => Promise<FileScanner>;

const USAGE = 'Usage: npm run -s scan -- --list FILE [--live] [--draw DIR] IMAGE…';

/** Scans the images named on the command line, and prints one line of JSON for each. */
export async function runScanCommand(createScanner: FileScannerFactory): Promise<void> {
  try {
    await scanImages(createScanner);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

async function scanImages(createScanner: FileScannerFactory): Promise<void> {
  const { values: options, positionals: imagePaths } = parseArgs({
    allowPositionals: true,
    options: {
      list: { type: 'string' },
      live: { type: 'boolean', default: false },
      draw: { type: 'string' },
    },
  });
  if (!options.list || imagePaths.length === 0) throw new Error(USAGE);

  const scanner = await createScanner(
    parseTitleList(new TextDecoder().decode(await readFile(options.list))),
    options.live,
  );
  for (const image of imagePaths) {
    const scan = await scanner.prepare(image);
    const startTime = performance.now();
    const result = await scan().catch((cause: Error) => {
      throw new Error(`${image}: ${cause.message}`, { cause });
    });
    const ms = Math.round(performance.now() - startTime);
    console.log(JSON.stringify({ image, ms, ...result }));
    if (options.draw) await drawScan(image, result, options.draw);
  }
  await scanner.dispose();
}

/** Parses one `title<TAB>author` a line. */
function parseTitleList(text: string): WantedTitle[] {
  return text.split(/\r?\n/).flatMap((line, index) => {
    const [title = '', author] = line.split('\t');
    return title.trim() ? [{ id: String(index + 1), title, author }] : [];
  });
}
