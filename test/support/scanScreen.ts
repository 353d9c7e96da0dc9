import type { Page } from 'playwright-core';
import sharp from 'sharp';

const MIN_GREEN_EXCESS = 70;
/** On a 360-point screen, with the camera at rest on the sample shelf. */
const SPINE_CENTERS = { Emma: 118, Dune: 181, 'Italian Cooking': 248 };

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export function getMatchLabel(page: Page, title: string) {
  return page.getByRole('img', { name: `Match: ${title}` });
}

export function getMatchChip(page: Page, title: string) {
  return page.getByRole('log', { name: 'Matches' }).getByRole('button', { name: title });
}

/** The x coordinates of the green pixels in the row through the sample shelf's titles. */
async function findGreenColumns(page: Page): Promise<number[]> {
  const { width, height } = page.viewportSize();
  const pixels = await sharp(await page.screenshot())
    .extract({ left: 0, top: Math.round(height / 3), width, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: width }, (_, x) => x).filter((x) => {
    const [red, green, blue] = pixels.subarray(3 * x, 3 * x + 3);
    return green - Math.max(red, blue) > MIN_GREEN_EXCESS;
  });
}

/** The titles of the sample shelf's spines that lie between green pixels on the screen. */
export async function findBoxedSpines(page: Page): Promise<string[]> {
  const columns = await findGreenColumns(page);
  return Object.entries(SPINE_CENTERS)
    .filter(([, x]) => columns[0] < x && x < columns.at(-1))
    .map(([title]) => title);
}

export async function downloadReader(page: Page) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Download for offline scanning' }).click();
  await page.getByText('Ready for offline scanning').waitFor();
}
