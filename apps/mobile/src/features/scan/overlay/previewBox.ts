import type { Corners, Point } from '@spinehound/types';
import type { Size } from './previewMapping';

export type BoxKind = 'unmatched' | 'match' | 'doubtfulMatch';

/** A spine's outline in points of the view. */
export interface PreviewBox {
  id: number;
  kind: BoxKind;
  corners: Corners;
}

export function mapCorners(
  [topLeft, topRight, bottomRight, bottomLeft]: Corners,
  mapCorner: (corner: Point, index: 0 | 1 | 2 | 3) => Point,
): Corners {
  'worklet';
  return [
    mapCorner(topLeft, 0),
    mapCorner(topRight, 1),
    mapCorner(bottomRight, 2),
    mapCorner(bottomLeft, 3),
  ];
}

export function measureDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export interface Rectangle {
  center: Point;
  width: number;
  height: number;
  /** The clockwise lean, in radians. */
  angle: number;
}

/** The rectangle closest to `corners`. */
export function fitRectangle([topLeft, topRight, bottomRight, bottomLeft]: Corners): Rectangle {
  'worklet';
  const top = { x: (topLeft.x + topRight.x) / 2, y: (topLeft.y + topRight.y) / 2 };
  const bottom = { x: (bottomLeft.x + bottomRight.x) / 2, y: (bottomLeft.y + bottomRight.y) / 2 };
  return {
    center: { x: (top.x + bottom.x) / 2, y: (top.y + bottom.y) / 2 },
    width: (measureDistance(topLeft, topRight) + measureDistance(bottomLeft, bottomRight)) / 2,
    height: measureDistance(top, bottom),
    angle: Math.atan2(top.x - bottom.x, bottom.y - top.y),
  };
}

export function isInView({ corners }: PreviewBox, { width, height }: Size): boolean {
  'worklet';
  return (
    corners.some(({ x }) => x > 0) &&
    corners.some(({ x }) => x < width) &&
    corners.some(({ y }) => y > 0) &&
    corners.some(({ y }) => y < height)
  );
}
