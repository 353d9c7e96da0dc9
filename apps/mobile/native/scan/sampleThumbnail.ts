interface PixelLayout {
  width: number;
  height: number;
  bytesPerRow: number;
}

/** Samples `size` × `size` green values, which are each pixel's second byte in RGBA and BGRA. */
export function sampleThumbnail(pixels: Uint8Array, layout: PixelLayout, size: number): Uint8Array {
  'worklet';
  const { width, height, bytesPerRow } = layout;
  const columnOffsets = Array.from(
    { length: size },
    (_, column) => 4 * Math.floor((column * width) / size) + 1,
  );
  const thumbnail = new Uint8Array(size * size);
  for (let row = 0; row < size; row++) {
    const rowOffset = Math.floor((row * height) / size) * bytesPerRow;
    for (let column = 0; column < size; column++) {
      thumbnail[row * size + column] = pixels[rowOffset + columnOffsets[column]!]!;
    }
  }
  return thumbnail;
}
