import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeImage, ImageDecodeError } from '../../src/vision/decodeImage';

function createImage(width: number, height: number, background = '#ff0000') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('decodeImage', () => {
  it('turns a photo upright by its EXIF orientation', async () => {
    const bytes = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await decodeImage(bytes)).toMatchObject({ width: 20, height: 40 });
  });

  it('downscales to 2048 pixels on the long edge', async () => {
    const { width, height } = await decodeImage(await createImage(4096, 100).jpeg().toBuffer());

    expect([width, height]).toEqual([2048, 50]);
  });

  it.each(['b-w', 'grey16', 'rgb16'])('returns four bytes for a %s pixel', async (colourspace) => {
    const bytes = await createImage(1, 1, 'white').toColourspace(colourspace).png().toBuffer();

    expect([...(await decodeImage(bytes)).pixels]).toEqual([255, 255, 255, 255]);
  });

  it('puts transparent pixels on white', async () => {
    const bytes = await createImage(1, 1, '#00000000').png().toBuffer();

    expect([...(await decodeImage(bytes)).pixels]).toEqual([255, 255, 255, 255]);
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('rejects %s', async (_, content) => {
    await expect(decodeImage(Buffer.from(content))).rejects.toThrow(ImageDecodeError);
  });
});
