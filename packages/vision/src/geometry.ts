/** Pixels, with y pointing down. */
export interface Vector {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rectangle centred on (x, y), with its `length` along the direction `angle` (radians). */
export interface OrientedBox extends Vector {
  length: number;
  thickness: number;
  angle: number;
}

export interface Interval {
  start: number;
  end: number;
}

/** Offsets from a box's centre. For text, `along` grows rightwards and `across` downwards. */
export interface Extent {
  along: Interval;
  across: Interval;
}

/** The reference box whose `along` and `across` are the frame's x and y. */
export const FRAME_AXES: OrientedBox = { x: 0, y: 0, length: 0, thickness: 0, angle: 0 };

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function getPointAt(box: OrientedBox, along: number, across: number): Vector {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return { x: box.x + along * cos - across * sin, y: box.y + along * sin + across * cos };
}

/** Returns the corners clockwise, from the top left of the box's text. */
export function getCorners(box: OrientedBox): [Vector, Vector, Vector, Vector] {
  const along = box.length / 2;
  const across = box.thickness / 2;
  return [
    getPointAt(box, -along, -across),
    getPointAt(box, along, -across),
    getPointAt(box, along, across),
    getPointAt(box, -along, across),
  ];
}

export function getBoundingRegion({ x, y, length, thickness, angle }: OrientedBox): Region {
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const halfWidth = (length * cos + thickness * sin) / 2;
  const halfHeight = (length * sin + thickness * cos) / 2;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

/** Returns the whole pixels of an image that `region` touches: at least one. */
export function clipRegion(region: Region, { width, height }: Size): Region {
  const left = clamp(Math.floor(region.left), 0, width - 1);
  const top = clamp(Math.floor(region.top), 0, height - 1);
  const right = clamp(Math.ceil(region.right), left + 1, width);
  return { left, top, right, bottom: clamp(Math.ceil(region.bottom), top + 1, height) };
}

/** Returns the pixels between two fractions of the frame's width (x) or height (y). */
export function getBandRegion(frame: Size, axis: keyof Vector, { start, end }: Interval): Region {
  const { width, height } = frame;
  return clipRegion(
    axis === 'x'
      ? { left: start * width, top: 0, right: end * width, bottom: height }
      : { left: 0, top: start * height, right: width, bottom: end * height },
    frame,
  );
}

/** Returns the extent of `box` on the axes of `reference`. */
export function projectBox(box: OrientedBox, reference: OrientedBox): Extent {
  const cos = Math.cos(reference.angle);
  const sin = Math.sin(reference.angle);
  const along = (box.x - reference.x) * cos + (box.y - reference.y) * sin;
  const across = (box.y - reference.y) * cos - (box.x - reference.x) * sin;
  const parallel = Math.abs(Math.cos(box.angle - reference.angle));
  const perpendicular = Math.sqrt(1 - parallel * parallel);
  const alongRadius = (box.length * parallel + box.thickness * perpendicular) / 2;
  const acrossRadius = (box.length * perpendicular + box.thickness * parallel) / 2;
  return {
    along: { start: along - alongRadius, end: along + alongRadius },
    across: { start: across - acrossRadius, end: across + acrossRadius },
  };
}

/** Returns how far `point` lies to the side of the axis of `reference`. */
export function getOffsetAcross(point: Vector, reference: OrientedBox): number {
  const { x, y, angle } = reference;
  return (point.y - y) * Math.cos(angle) - (point.x - x) * Math.sin(angle);
}

/** The inverse of `projectBox`. */
export function createBox({ along, across }: Extent, reference: OrientedBox): OrientedBox {
  return {
    ...getPointAt(reference, getMidpoint(along), getMidpoint(across)),
    length: along.end - along.start,
    thickness: across.end - across.start,
    angle: reference.angle,
  };
}

export function getUnion(first: Extent, second: Extent): Extent {
  const unite = (axis: keyof Extent) => ({
    start: Math.min(first[axis].start, second[axis].start),
    end: Math.max(first[axis].end, second[axis].end),
  });
  return { along: unite('along'), across: unite('across') };
}

/** Returns the same rectangle, with its direction rotated 90° clockwise. */
export function swapAxes(box: OrientedBox): OrientedBox {
  return { ...box, length: box.thickness, thickness: box.length, angle: box.angle + Math.PI / 2 };
}

export function getSize({ start, end }: Interval): number {
  return end - start;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

/** Returns how much of `interval` lies within ±`size` ÷ 2. A negative value is a gap. */
export function getOverlap({ start, end }: Interval, size: number): number {
  return Math.min(end, size / 2) - Math.max(start, -size / 2);
}

export function getArea(box: OrientedBox): number {
  return box.length * box.thickness;
}

/** Exact for parallel and perpendicular boxes, and an overestimate for others. */
export function getIntersectionArea(first: OrientedBox, second: OrientedBox): number {
  const longer = first.length > second.length ? first : second;
  const shorter = longer === first ? second : first;
  // Most pairs are far apart, and this runs for all of them.
  const offset = getOffsetAcross(shorter, longer);
  const turn = shorter.angle - longer.angle;
  const reach =
    (longer.thickness + shorter.thickness + shorter.length * (turn < 0 ? -turn : turn)) / 2;
  if (offset > reach || offset < -reach) return 0;

  const { along, across } = projectBox(shorter, longer);
  const acrossOverlap = getOverlap(across, longer.thickness);
  return acrossOverlap > 0 ? acrossOverlap * Math.max(0, getOverlap(along, longer.length)) : 0;
}

export function isMostlyInside(inner: OrientedBox, outer: OrientedBox): boolean {
  return getIntersectionArea(inner, outer) > getArea(inner) / 2;
}

/** Returns the angle between two boxes' axes, from 0 to π/2. */
export function getAngleBetween(first: OrientedBox, second: OrientedBox): number {
  return Math.asin(Math.abs(Math.sin(first.angle - second.angle)));
}

export function isVertical({ angle }: OrientedBox): boolean {
  return Math.abs(Math.sin(angle)) > Math.SQRT1_2;
}
