const dark = {
  background: '#09090b',
  surface: '#121215',
  fill: '#1d1d20',
  border: '#27272b',
  borderStrong: '#62626c',
  text: '#f2f2f2',
  muted: '#a1a1aa',
  accent: '#e0ac4f',
  onAccent: '#1c1303',
  match: '#4ade80',
  onMatch: '#04210f',
  danger: '#ff8080',
  onDanger: '#2a0606',
  warning: '#f9a866',
  info: '#6cc0ee',
  scrim: '#000000a6',
};

export type Palette = typeof dark;
export type ColorRole = keyof Palette;

const light: Palette = {
  background: '#ffffff',
  surface: '#f9f9fa',
  fill: '#efeff1',
  border: '#dfdfe2',
  borderStrong: '#8e8e98',
  text: '#0e0e11',
  muted: '#5c5c66',
  accent: '#87570a',
  onAccent: '#ffffff',
  match: '#146c36',
  onMatch: '#ffffff',
  danger: '#b91c1c',
  onDanger: '#ffffff',
  warning: '#9a4409',
  info: '#0b6296',
  scrim: '#000000a6',
};

export const palettes = { dark, light };
export type SchemeName = keyof typeof palettes;

/** Scanners need dark modules on a light ground in either scheme. */
export const qrColors = { foreground: '#000000', background: '#ffffff' };

/** Adds an alpha channel to a `#rrggbb` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The fill and border of a surface tinted with `hexColor`. */
export function getTint(hexColor: string) {
  return {
    backgroundColor: applyOpacity(hexColor, 0.12),
    borderColor: applyOpacity(hexColor, 0.35),
  };
}

// No hue is green, which is reserved for matches.
const COVER_HUES = [2, 18, 34, 196, 212, 230, 258, 286, 320, 344];

export function getCoverColors(seed: number) {
  const hue = COVER_HUES[seed % COVER_HUES.length];
  return {
    start: `hsl(${hue}, 42%, 34%)`,
    end: `hsl(${hue}, 38%, 13%)`,
    foreground: `hsl(${hue}, 60%, 88%)`,
  };
}
