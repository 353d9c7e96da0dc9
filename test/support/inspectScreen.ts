import { join } from 'node:path';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 760 },
  { width: 768, height: 900 },
  { width: 1280, height: 800 },
];
const ANIMATION_DURATION_MS = 300;

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run({ preload: false }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}\n${nodes[0].failureSummary}`);
}

async function saveScreenshots(page: Page, directory: string, name: string) {
  const originalViewport = page.viewportSize();
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: join(directory, `${name}-${viewport.width}-${colorScheme}.png`),
      });
    }
  }
  await page.setViewportSize(originalViewport);
}

/**
 * Asserts that axe finds no serious violation on the current screen. When `SCREENSHOT_DIRECTORY`
 * is set, also saves the screen there at three widths in both colour schemes.
 */
export async function inspectScreen(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await saveScreenshots(page, directory, name);
  // Polled, because text has too little contrast while it fades in.
  await expect.poll(() => findSeriousViolations(page), { interval: 500 }).toEqual([]);
}
