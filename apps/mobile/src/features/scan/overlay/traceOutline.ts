import type { Rectangle } from './previewBox';

/** Returns the SVG path data of `rectangle` with corners of `radius`, enlarged by `outset`. */
export function traceOutline(rectangle: Rectangle, radius: number, outset: number): string {
  'worklet';
  const { center, width, height, angle } = rectangle;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const formatPoint = (x: number, y: number) =>
    `${center.x + x * cos - y * sin} ${center.y + x * sin + y * cos}`;
  const inner = { x: width / 2 - radius, y: height / 2 - radius };
  const outer = { x: width / 2 + outset, y: height / 2 + outset };
  const arc = `A${radius + outset} ${radius + outset} 0 0 1 `;
  return (
    `M${formatPoint(inner.x, -outer.y)}${arc}${formatPoint(outer.x, -inner.y)}` +
    `L${formatPoint(outer.x, inner.y)}${arc}${formatPoint(inner.x, outer.y)}` +
    `L${formatPoint(-inner.x, outer.y)}${arc}${formatPoint(-outer.x, inner.y)}` +
    `L${formatPoint(-outer.x, -inner.y)}${arc}${formatPoint(-inner.x, -outer.y)}Z`
  );
}
