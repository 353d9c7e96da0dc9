import { decodeImage } from '@spinehound/server/vision/decodeImage';
import sharp from 'sharp';
import type { Frame } from '../../src';

export type Layout = 'downward' | 'upward' | 'twoLines' | 'touchingLines' | 'crosswise' | 'stacked';

export interface DrawnBook {
  title: string;
  author?: string;
  layout?: Layout;
  /** The centre of the spine. By default books stand side by side, in order. */
  x?: number;
  y?: number;
  /** Degrees clockwise: −90 lays the book flat. */
  lean?: number;
}

export const SHELF_SIZE = { width: 720, height: 1280 };
export const BOOK_SIZE = { width: 110, height: 560 };

const COVERS = ['#7a1f2b', '#1f3f7a', '#2f6b4f', '#8a5a1c', '#4b2a6b'];

/** Returns the default centre of the book at `index`, in fractions of the image. */
export function getBookCentre(index: number) {
  return { x: (130 + index * (BOOK_SIZE.width + 4)) / SHELF_SIZE.width, y: 0.5 };
}

function drawRows(rows: string[], fontSize: number, transform: string, leading = 1.15): string {
  const texts = rows.map((row, index) => {
    const y = (index - (rows.length - 1) / 2) * fontSize * leading + fontSize * 0.35;
    return `<text y="${y}">${row}</text>`;
  });
  return `<g transform="${transform}" font-size="${fontSize}">${texts.join('')}</g>`;
}

function drawTitle(title: string, layout: Layout): string {
  const words = title.split(' ');
  const middle = Math.ceil(words.length / 2);
  const halves = [words.slice(0, middle).join(' '), words.slice(middle).join(' ')];
  const shift = 'translate(0 -80)';
  return {
    downward: drawRows([title], 36, `${shift} rotate(90)`),
    upward: drawRows([title], 36, `${shift} rotate(-90)`),
    twoLines: drawRows(halves, 32, `${shift} rotate(90)`),
    touchingLines: drawRows(halves, 40, `${shift} rotate(90)`, 0.7),
    crosswise: drawRows(words, 24, shift),
    stacked: drawRows([...title], 48, shift),
  }[layout];
}

function drawBook(book: DrawnBook, index: number): string {
  const { title, author = '', layout = 'downward', lean = 0 } = book;
  const { x = getBookCentre(index).x * SHELF_SIZE.width, y = SHELF_SIZE.height / 2 } = book;
  const { width, height } = BOOK_SIZE;
  return `<g transform="translate(${x} ${y}) rotate(${lean})">
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" fill="${COVERS[index % COVERS.length]}"/>
    ${drawTitle(title, layout)}${drawRows([author], 22, 'translate(0 190) rotate(90)')}
  </g>`;
}

export interface View {
  /** An SVG transform of the whole shelf, which stands for the camera's movement. */
  transform?: string;
  blurSigma?: number;
  brightness?: number;
}

export function drawShelfPng(books: DrawnBook[], view: View = {}): Promise<Buffer> {
  const boards = books.map(
    ({ y = SHELF_SIZE.height / 2 }) =>
      `<rect x="-1000" y="${y + BOOK_SIZE.height / 2}" width="3000" height="30" fill="#c9a36b"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SHELF_SIZE.width}" height="${SHELF_SIZE.height}">
    <rect width="100%" height="100%" fill="#1c1712"/>
    <g transform="${view.transform ?? 'scale(1)'}" font-family="Liberation Sans" font-weight="bold" text-anchor="middle" fill="#f4efe2">
      ${boards.join('')}${books.map(drawBook).join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .blur(view.blurSigma ?? 0.6)
    .linear(view.brightness ?? 1, 0)
    .png({ compressionLevel: 1 })
    .toBuffer();
}

export async function drawShelf(books: DrawnBook[], view?: View): Promise<Frame> {
  return decodeImage(await drawShelfPng(books, view));
}
