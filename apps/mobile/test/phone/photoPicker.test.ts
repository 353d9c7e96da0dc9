import { Image } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoServices } from '../../native/photo/createPhotoServices';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const { pickPhotos } = createPhotoServices();
const getSize = jest.spyOn(Image, 'getSize');
const fetchFile = jest.spyOn(globalThis, 'fetch');

it('asks the picker for downscaled photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });
  await pickPhotos(10);
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 10, maxWidth: 2048, maxHeight: 2048 }),
  );
});

it('resolves with no photos when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickPhotos(10)).toEqual([]);
});

it('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
  await expect(pickPhotos(10)).rejects.toThrow('others');
});

it('loads a photo with its upright size, not the size that the picker reports', async () => {
  const uri = 'file:///cache/shelf.jpg';
  const blob = { type: 'image/jpeg' };
  launchImageLibrary.mockResolvedValue({ assets: [{ uri, width: 2048, height: 1536 }] });
  getSize.mockResolvedValue({ width: 1536, height: 2048 });
  fetchFile.mockResolvedValue({ blob: async () => blob });

  const [photo] = await pickPhotos(10);
  expect(await photo.load()).toEqual({ uri, width: 1536, height: 2048, blob });
});

it('rejects an asset without a file only when it is loaded', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{}] });
  const [photo] = await pickPhotos(10);
  await expect(photo.load()).rejects.toThrow('no uri');
});
