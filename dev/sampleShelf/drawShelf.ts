// Redraws shelf.jpg: `npx tsx dev/sampleShelf/drawShelf.ts`. The picture is committed because the
// result depends on the installed fonts, and tests need the same pixels everywhere.
import sharp from 'sharp';
import { SAMPLE_BOOKS, type SampleBook } from './sampleBooks';
import { SHELF_SIZE } from './shelfGeometry';
import { SAMPLE_SHELF_PATH } from './shelfPath';

const BOARD_TOP = 1200;
const BOOK_GAP = 5;
const LEFT_MARGIN = 20;

function drawBook(book: SampleBook, left: number): string {
  const { title, author, width, height, clothColor, inkColor, fontFamily } = book;
  const titleSize = Math.min(width * 0.56, (height * (author ? 0.68 : 1.1)) / title.length);
  return `
    <g transform="translate(${left} ${BOARD_TOP - height})">
      <rect width="${width}" height="${height}" rx="7" fill="${clothColor}"/>
      <path d="M0 34h${width}M0 44h${width}M0 ${height - 40}h${width}"
        stroke="${inkColor}" stroke-width="3" opacity="0.55"/>
      <g transform="translate(${width / 2} 0) rotate(90)" font-family="${fontFamily}" fill="${inkColor}">
        <text x="90" dy="0.35em" font-size="${titleSize}" font-weight="bold">${title}</text>
        <text x="${height - 75}" dy="0.35em" font-size="30" text-anchor="end">${author}</text>
      </g>
      <rect width="${width}" height="${height}" rx="7" fill="url(#curvature)"/>
    </g>`;
}

function drawShelf(): string {
  const { width, height } = SHELF_SIZE;
  const books: string[] = [];
  let left = LEFT_MARGIN;
  for (const book of SAMPLE_BOOKS) {
    books.push(drawBook(book, left));
    left += book.width + BOOK_GAP;
  }
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <linearGradient id="curvature">
        <stop offset="0" stop-opacity="0.4"/>
        <stop offset="0.16" stop-color="#fff" stop-opacity="0.08"/>
        <stop offset="0.7" stop-opacity="0.02"/>
        <stop offset="1" stop-opacity="0.45"/>
      </linearGradient>
      <linearGradient id="back" x2="0" y2="1">
        <stop offset="0" stop-color="#120b07"/>
        <stop offset="0.5" stop-color="#3a2617"/>
        <stop offset="1" stop-color="#120b07"/>
      </linearGradient>
      <linearGradient id="board" x2="0" y2="1">
        <stop offset="0" stop-color="#96663c"/>
        <stop offset="1" stop-color="#57381f"/>
      </linearGradient>
      <rect width="${width}" height="${height}" fill="url(#back)"/>
      <rect width="${width}" height="60" fill="url(#board)"/>
      ${books.join('')}
      <rect y="${BOARD_TOP}" width="${width}" height="70" fill="url(#board)"/>
    </svg>`;
}

await sharp(Buffer.from(drawShelf())).jpeg({ quality: 85 }).toFile(SAMPLE_SHELF_PATH);
