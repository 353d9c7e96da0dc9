import { palettes } from './colors';

export const markColors = { background: palettes.dark.accent, foreground: palettes.dark.onAccent };

const { background, foreground } = markColors;

/** A hound in profile whose ear is a book spine, as SVG elements in a 64 × 64 view box. */
export const MARK_SHAPES = `
  <path fill="${foreground}" d="M17 54V27c0-8 5-14 14-14 6 0 9 3 11 9l11 2.5c2 .5 3 2 3 4C56 35 51 40 44 40h-4c-2 0-3 1-3 3v11z"/>
  <circle fill="${background}" cx="35.5" cy="23.5" r="2.1"/>
  <g transform="rotate(13 19 30)">
    <rect fill="${foreground}" stroke="${background}" stroke-width="2.4" x="11.5" y="12" width="14.5" height="35" rx="4"/>
    <path stroke="${background}" stroke-width="2" stroke-linecap="round" d="M16 19h5.5M16 23h5.5M16 40h5.5"/>
  </g>`;

export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect fill="${background}" width="64" height="64" rx="15"/>${MARK_SHAPES}
</svg>`;
