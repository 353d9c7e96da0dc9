import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import { describe, expect, it } from 'vitest';
import { palettes } from '../src';

extend([a11y, mix]);

const TEXT_ROLES = ['text', 'muted', 'accent', 'match', 'danger', 'warning', 'info'];

describe.each(Object.entries(palettes))('%s palette', (_, palette) => {
  it.each(TEXT_ROLES)('gives %s a contrast of 4.5 on every surface', (role) => {
    const tint = colord(palette.surface).mix(palette[role], 0.12);
    for (const surface of [palette.background, palette.surface, palette.fill, tint]) {
      expect(colord(palette[role]).contrast(surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each([
    ['onAccent', 'accent'],
    ['onMatch', 'match'],
    ['onDanger', 'danger'],
  ])('gives %s a contrast of 4.5 on %s', (foreground, background) => {
    expect(colord(palette[foreground]).contrast(palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
