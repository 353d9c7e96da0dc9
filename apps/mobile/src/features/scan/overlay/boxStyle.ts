import { applyOpacity, palettes, radius } from '@spinehound/tokens';

// Boxes lie over a picture, so they use the dark palette in either scheme.
const colors = palettes.dark;

export interface Stroke {
  color: string;
  width: number;
  dashIntervals?: number[];
}

export const UNMATCHED_STROKE: Stroke = { color: applyOpacity(colors.text, 0.4), width: 1 };

/** Dims all but the matches, which an outline alone does not set apart on a bright shelf. */
export const SCRIM_COLOR = applyOpacity(colors.background, 0.5);

export const MATCH_FILL_COLOR = applyOpacity(colors.match, 0.12);
export const MATCH_CORNER_RADIUS = radius.cover;

/** Keeps the outline visible beside green and pale books. */
const DARK_EDGE = { color: applyOpacity(colors.onMatch, 0.6), width: 6 };
const OUTLINE = { color: colors.match, width: 4 };

/** In drawing order. Each extends outwards from the spine's edge, so that none covers the title. */
export const MATCH_STROKES: Record<'match' | 'doubtfulMatch', Stroke[]> = {
  match: [DARK_EDGE, OUTLINE],
  doubtfulMatch: [DARK_EDGE, { ...OUTLINE, dashIntervals: [10, 7] }],
};
