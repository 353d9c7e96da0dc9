/** The size of shelf.jpg in pixels. */
export const SHELF_SIZE = { width: 1920, height: 1440 };

export const CAMERA_FRAME_MS = 1000 / 30;

const SWAY_PIXELS = 150;
const SWAY_PERIOD_MS = 24_000;

/** The width of the part of the shelf that a camera with `aspectRatio` (width ÷ height) sees. */
export function getViewWidth(aspectRatio: number): number {
  return Math.min(Math.round(SHELF_SIZE.height * aspectRatio), SHELF_SIZE.width - 2 * SWAY_PIXELS);
}

/** The left edge of that part at `timeMs`, as the camera sways about the middle of the shelf. */
export function getViewLeft(viewWidth: number, timeMs: number): number {
  'worklet';
  const sway = SWAY_PIXELS * Math.sin((2 * Math.PI * timeMs) / SWAY_PERIOD_MS);
  return (SHELF_SIZE.width - viewWidth) / 2 + sway;
}
