import { applyOpacity, palettes, radius } from '@spinehound/tokens';

// Boxes lie over a picture, so they use the dark palette in either scheme.
const colors = palettes.dark;

export interface Stroke {
  color: string;
  width: number;
  dashIntervals?: number[];
}

export const UNMATCHED_STROKE: Stroke = { color: applyOpacity(colors.text, 0.4), width: 1 };

export const MATCH_FILL_COLOR = applyOpacity(colors.match, 0.1);
export const MATCH_CORNER_RADIUS = radius.cover;

/** Translucent strokes add up to a glow. A blur filter is too slow without a GPU. */
const GLOW = [15, 12, 9].map((width) => ({ color: applyOpacity(colors.match, 0.16), width }));
/** Keeps the outline visible beside green and pale books. */
const DARK_EDGE = { color: applyOpacity(colors.onMatch, 0.55), width: 5.5 };
const OUTLINE = { color: colors.match, width: 4.5 };

/** In drawing order. Each extends outwards from the spine's edge, so that none covers the title. */
export const MATCH_STROKES: Record<'match' | 'doubtfulMatch', Stroke[]> = {
  match: [...GLOW, DARK_EDGE, OUTLINE],
  doubtfulMatch: [DARK_EDGE, { ...OUTLINE, dashIntervals: [10, 7] }],
};
