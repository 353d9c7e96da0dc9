import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { expect, it, vi } from 'vitest';
import { createListFileServices } from '../../native/listFile/createListFileServices';

vi.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: vi.fn() },
}));
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));

it("shares the export as a file in the phone's cache directory", async () => {
  await createListFileServices().exportCsvFile('books.csv', 'Title\r\nDune');

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/books.csv', 'Title\r\nDune');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/books.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
