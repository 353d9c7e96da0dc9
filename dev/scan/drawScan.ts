import type { Corners } from '@spinehound/types';
import { mkdir } from 'node:fs/promises';
import { basename, join, parse, resolve } from 'node:path';
import sharp from 'sharp';
import type { ScanResult } from './runScanCommand';

const SPINE_COLOUR = '#ffffff';
const MATCH_COLOUR = '#2ee66b';

/** Writes a copy of the image with each spine outlined and labelled. */
export async function drawScan(
  imagePath: string,
  { spines, matches }: ScanResult,
  outputDirectory: string,
): Promise<void> {
  const image = sharp(imagePath, { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  const fontSize = Math.max(width, height) / 90;

  const drawOutline = (corners: Corners, style: string) => {
    const points = corners.map(({ x, y }) => `${x * width},${y * height}`).join(' ');
    return `<polygon points="${points}" fill="none" ${style}/>`;
  };
  const drawLabel = (
    [topLeft, topRight, , bottomLeft]: Corners,
    text: string,
    colour: string,
    row: number,
  ) => {
    const isStanding = (bottomLeft.y - topLeft.y) * height > (topRight.x - topLeft.x) * width;
    const [start, end] = isStanding ? [topLeft, bottomLeft] : [topLeft, topRight];
    const degrees =
      (Math.atan2((end.y - start.y) * height, (end.x - start.x) * width) * 180) / Math.PI;
    const transform = `translate(${start.x * width} ${start.y * height}) rotate(${degrees})`;
    const offset = (isStanding ? -row : row + 1) * fontSize;
    return `<text transform="${transform}" y="${offset}" fill="${colour}">${escapeXml(text)}</text>`;
  };

  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif" font-size="${fontSize}" stroke="black" stroke-width="3" paint-order="stroke">
    ${spines.map(({ corners }) => drawOutline(corners, `stroke="${SPINE_COLOUR}" stroke-width="1.5"`)).join('')}
    ${matches.map(({ corners, doubtful }) => drawOutline(corners, `stroke="${MATCH_COLOUR}" stroke-dasharray="${doubtful ? 10 : 'none'}"`)).join('')}
    ${spines.map(({ corners, text }) => drawLabel(corners, text, SPINE_COLOUR, 0)).join('')}
    ${matches.map(({ corners, title }) => drawLabel(corners, title, MATCH_COLOUR, 1)).join('')}
  </svg>`;

  // Frames of different sweeps share file names, so the directory's name is kept too.
  const { dir, name } = parse(resolve(imagePath));
  await mkdir(outputDirectory, { recursive: true });
  await image
    .composite([{ input: Buffer.from(overlay) }])
    .toFile(join(outputDirectory, `${basename(dir)}-${name}.jpg`));
}

function escapeXml(text: string): string {
  return text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}
