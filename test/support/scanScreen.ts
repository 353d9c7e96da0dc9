import { palettes } from '@spinehound/tokens';
import { colord } from 'colord';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

const COLOR_TOLERANCE = 45;

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export function getMatchLabel(page: Page, title: string) {
  return page.getByRole('img', { name: `Match: ${title}` });
}

export function getMatchChip(page: Page, title: string) {
  return page.getByRole('log', { name: 'Matches' }).getByRole('button', { name: title });
}

/** The x coordinates at which the screen's middle row has the match colour. */
export async function findGreenColumns(page: Page): Promise<number[]> {
  const { width, height } = page.viewportSize();
  const pixels = await sharp(await page.screenshot())
    .extract({ left: 0, top: height / 2, width, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  const { r, g, b } = colord(palettes.dark.match).toRgb();
  return Array.from({ length: width }, (_, x) => x).filter((x) =>
    [r, g, b].every(
      (value, channel) => Math.abs(pixels[3 * x + channel] - value) < COLOR_TOLERANCE,
    ),
  );
}

export async function downloadReader(page: Page) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Download for offline scanning' }).click();
  await page.getByText('Ready for offline scanning').waitFor();
}
