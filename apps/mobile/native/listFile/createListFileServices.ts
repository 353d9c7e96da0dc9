import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { ListFileServices } from '../../src/services/Services';

async function exportCsvFile(fileName: string, csvText: string): Promise<void> {
  // react-native-share's Android file provider exposes the cache directory.
  const filePath = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.writeFile(filePath, csvText);
  await Share.open({ url: `file://${filePath}`, type: 'text/csv', failOnCancel: false });
}

export function createListFileServices(): ListFileServices {
  return { exportCsvFile };
}
