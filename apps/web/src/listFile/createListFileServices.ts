import type { ListFileServices, PickedFile } from '@spinehound/mobile/Services';
import { pickFiles } from '../pickFiles';

/** Safari reads a download's URL only after the user confirms it. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function pickListFile(): Promise<PickedFile | null> {
  // No `accept` filter: for a file of another type, the importer's message says what to do.
  const [file] = await pickFiles();
  if (!file) return null;
  return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

function exportCsvFile(fileName: string, csvText: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([csvText], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
  return Promise.resolve();
}

export function createListFileServices(): ListFileServices {
  return { pickListFile, exportCsvFile };
}
