import type { Point } from '@spinehound/types';

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface PreviewLayout {
  frameSize: Size;
  viewSize: Size;
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
  /** `cover` crops the frame to fill the view; `contain` shows all of it. Both centre it. */
  resizeMode: 'cover' | 'contain';
}

/** Maps a displacement in fractions of the frame to one in points of the view. */
export function mapVectorToPreview(vector: Point, layout: PreviewLayout): Point {
  'worklet';
  const { frameSize, viewSize, rotationDegrees, resizeMode } = layout;
  const radians = (rotationDegrees * Math.PI) / 180;
  const cos = Math.round(Math.cos(radians));
  const sin = Math.round(Math.sin(radians));

  const isSideways = cos === 0;
  const scaleX = viewSize.width / (isSideways ? frameSize.height : frameSize.width);
  const scaleY = viewSize.height / (isSideways ? frameSize.width : frameSize.height);
  const scale = resizeMode === 'cover' ? Math.max(scaleX, scaleY) : Math.min(scaleX, scaleY);

  const x = vector.x * frameSize.width * scale;
  const y = vector.y * frameSize.height * scale;
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Maps a position in fractions of the frame to points of the view. It may fall outside the view. */
export function mapPointToPreview(point: Point, layout: PreviewLayout): Point {
  const offset = mapVectorToPreview({ x: point.x - 0.5, y: point.y - 0.5 }, layout);
  return { x: layout.viewSize.width / 2 + offset.x, y: layout.viewSize.height / 2 + offset.y };
}

/** The bounds of the whole frame, in points of the view. */
export function mapFrameToPreview(layout: PreviewLayout): Rect {
  const diagonal = mapVectorToPreview({ x: 1, y: 1 }, layout);
  const width = Math.abs(diagonal.x);
  const height = Math.abs(diagonal.y);
  const { viewSize } = layout;
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}
