import type { Page } from 'playwright-core';

export interface LabelSample {
  title: string;
  /** The point of the swept picture that lies under the label's centre, as a fraction of its width. */
  x: number;
}

/**
 * Locates the match labels that are on screen now, while the camera plays `renderSweepVideo` of a
 * picture with `aspectRatio`. Labels held in by the screen's edge are left out.
 */
export function locateLabels(page: Page, aspectRatio: number): Promise<LabelSample[]> {
  return page.evaluate((pictureAspectRatio) => {
    const video = document.querySelector('video');
    const context = new OffscreenCanvas(video?.videoWidth ?? 0, 1).getContext('2d');
    if (!video?.videoWidth || !context) return [];
    const { videoWidth, videoHeight } = video;
    context.drawImage(video, 0, 0);
    const topRow = context.getImageData(0, 0, videoWidth, 1).data;
    const markerWidth = topRow.filter((value, index) => index % 4 === 0 && value > 128).length;

    const view = video.getBoundingClientRect();
    const scale = Math.max(view.width / videoWidth, view.height / videoHeight);
    return [...document.querySelectorAll('[role=img][aria-label*="match:" i]')].flatMap((label) => {
      const { left, right } = label.getBoundingClientRect();
      if (left < view.left + 10 || right > view.right - 10) return [];
      const frameX = videoWidth / 2 + (left + right - view.left - view.right) / 2 / scale;
      const x = markerWidth / videoWidth + frameX / (videoHeight * pictureAspectRatio);
      return { title: label.textContent, x };
    });
  }, aspectRatio);
}
