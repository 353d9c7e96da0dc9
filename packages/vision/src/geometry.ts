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

/** Returns the extent of `box` on the axes of `reference`. */
export function projectBox(box: OrientedBox, reference: OrientedBox): Extent {
  const cos = Math.cos(reference.angle);
  const sin = Math.sin(reference.angle);
  const { left, top, right, bottom } = getBoundingRegion({
    x: (box.x - reference.x) * cos + (box.y - reference.y) * sin,
    y: (box.y - reference.y) * cos - (box.x - reference.x) * sin,
    length: box.length,
    thickness: box.thickness,
    angle: box.angle - reference.angle,
  });
  return { along: { start: left, end: right }, across: { start: top, end: bottom } };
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

/** Returns the smallest box with the direction of `reference` that holds all `boxes`. */
export function encloseBoxes(boxes: OrientedBox[], reference: OrientedBox): OrientedBox {
  const extents = boxes.map((box) => projectBox(box, reference));
  const getUnion = (axis: keyof Extent) => ({
    start: Math.min(...extents.map((extent) => extent[axis].start)),
    end: Math.max(...extents.map((extent) => extent[axis].end)),
  });
  return createBox({ along: getUnion('along'), across: getUnion('across') }, reference);
}

/** Returns the same rectangle, described from a direction a quarter turn clockwise. */
export function swapAxes(box: OrientedBox): OrientedBox {
  return { ...box, length: box.thickness, thickness: box.length, angle: box.angle + Math.PI / 2 };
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
  const { along, across } = projectBox(shorter, longer);
  const acrossOverlap = getOverlap(across, longer.thickness);
  return acrossOverlap > 0 ? acrossOverlap * Math.max(0, getOverlap(along, longer.length)) : 0;
}

/** Returns the angle between two boxes' axes, from 0 to π/2. */
export function getAngleBetween(first: OrientedBox, second: OrientedBox): number {
  return Math.asin(Math.abs(Math.sin(first.angle - second.angle)));
}

export function isVertical({ angle }: OrientedBox): boolean {
  return Math.abs(Math.sin(angle)) > Math.SQRT1_2;
}
