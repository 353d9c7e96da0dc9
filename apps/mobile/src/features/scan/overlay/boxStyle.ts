import { applyOpacity, palettes } from '@spinehound/tokens';

// Boxes lie over a picture, so they use the dark palette in either scheme.
const colors = palettes.dark;

export const UNMATCHED_BOX_STYLE = { strokeColor: applyOpacity(colors.text, 0.4), strokeWidth: 1 };

export const MATCH_BOX_STYLE = {
  fillColor: applyOpacity(colors.match, 0.22),
  strokeColor: colors.match,
  strokeWidth: 3.5,
  // A dark edge keeps the stroke visible on green and pale books.
  edgeColor: applyOpacity(colors.onMatch, 0.55),
  edgeWidth: 6.5,
  dashIntervals: [10, 7],
};
