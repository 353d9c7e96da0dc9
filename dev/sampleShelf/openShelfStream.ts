import shelfUrl from './shelf.jpg';
import { CAMERA_FRAME_MS, getViewLeft, getViewWidth, SHELF_SIZE } from './shelfGeometry';

/** A video stream of a camera that sways in front of the sample shelf. */
export async function openShelfStream(): Promise<MediaStream> {
  const shelf = await createImageBitmap(await (await fetch(shelfUrl)).blob());
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { alpha: false });
  canvas.height = SHELF_SIZE.height;
  const stream = canvas.captureStream();

  const timer = setInterval(() => {
    if (!stream.active) {
      clearInterval(timer);
      shelf.close();
      return;
    }
    const viewWidth = getViewWidth(innerWidth / innerHeight);
    if (canvas.width !== viewWidth) canvas.width = viewWidth;
    context?.drawImage(shelf, -Math.round(getViewLeft(viewWidth, Date.now())), 0);
  }, CAMERA_FRAME_MS);
  return stream;
}
