import type { Page } from 'playwright-core';

/** Horizontal positions, as fractions of the swept picture's width. */
interface SweepObservation {
  viewCenter: number;
  /** By title. Labels that are clamped to the screen's edge are left out. */
  labelCenters: Record<string, number>;
}

/** Reads the screen while the camera plays `renderSweepVideo` of a picture with `aspectRatio`. */
export function observeSweep(page: Page, aspectRatio: number): Promise<SweepObservation> {
  return page.locator('video').evaluate((video: HTMLVideoElement, pictureAspectRatio) => {
    const { videoWidth, videoHeight } = video;
    const context = new OffscreenCanvas(videoWidth, 1).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context.');
    context.drawImage(video, 0, 0);
    const topRow = context.getImageData(0, 0, videoWidth, 1).data;
    const markerWidth = topRow.filter((value, index) => index % 4 === 0 && value > 128).length;
    const pictureWidth = videoHeight * pictureAspectRatio;
    const viewCenter = markerWidth / videoWidth + videoWidth / 2 / pictureWidth;

    const view = video.getBoundingClientRect();
    const scale = Math.max(view.width / videoWidth, view.height / videoHeight);
    const labelCenters: Record<string, number> = {};
    for (const label of document.querySelectorAll('[role=img][aria-label*="match:" i]')) {
      const { left, right } = label.getBoundingClientRect();
      if (left < view.left + 10 || right > view.right - 10) continue;
      const offset = (left + right - view.left - view.right) / 2;
      labelCenters[label.textContent] = viewCenter + offset / scale / pictureWidth;
    }
    return { viewCenter, labelCenters };
  }, aspectRatio);
}
