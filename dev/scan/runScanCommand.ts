import type { SpineMatch, WantedTitle } from '@spinehound/logic';
import type { SpineRead } from '@spinehound/types';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { drawScan } from './drawScan';

export interface ScanResult {
  spines: SpineRead[];
  matches: SpineMatch[];
}

interface ImageResult extends ScanResult {
  ms: number;
  error?: string;
}

export interface FileScanner {
  /** Does any set-up for an image, and returns the part of its scan that is timed. */
  prepare(imagePath: string): Promise<() => Promise<ScanResult>>;
  dispose(): Promise<void>;
}

type FileScannerFactory = (titles: WantedTitle[], isLive: boolean) => Promise<FileScanner>;

const USAGE = 'Usage: npm run -s scan -- --list FILE [--live] [--draw DIR] IMAGE…';

/**
 * Scans the images named on the command line, and prints one line of JSON for each. An image that
 * fails gets an `error` and sets the exit status to 1, and the others are still scanned.
 */
export async function runScanCommand(createScanner: FileScannerFactory): Promise<void> {
  try {
    await scanImages(createScanner);
  } catch (error) {
    reportFailure(getErrorMessage(error));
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
    const result = await scanImage(scanner, image);
    console.log(JSON.stringify({ image, ...result }));
    if (result.error !== undefined) reportFailure(`${image}: ${result.error}`);
    else if (options.draw) {
      await drawScan(image, result, options.draw).catch((error: unknown) =>
        reportFailure(`${image}: ${getErrorMessage(error)}`),
      );
    }
  }
  await scanner.dispose();
}

async function scanImage(scanner: FileScanner, imagePath: string): Promise<ImageResult> {
  try {
    const scan = await scanner.prepare(imagePath);
    const startTime = performance.now();
    const result = await scan();
    return { ms: Math.round(performance.now() - startTime), ...result };
  } catch (error) {
    return { ms: 0, spines: [], matches: [], error: getErrorMessage(error) };
  }
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Parses one `title<TAB>author` a line. */
function parseTitleList(text: string): WantedTitle[] {
  return text.split(/\r?\n/).flatMap((line, index) => {
    const [title = '', author] = line.split('\t');
    return title.trim() ? [{ id: String(index + 1), title, author }] : [];
  });
}
