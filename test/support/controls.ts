import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

export async function chooseMenuItem(page: Page, rowName: string, itemName: string) {
  await clickButton(page, `More actions for ${rowName}`);
  await clickButton(page.getByRole('dialog', { name: rowName, exact: true }), itemName);
}

/** Presses a button of the open sheet, and waits until the sheet has closed. */
export async function submitSheet(page: Page, buttonName: string): Promise<void> {
  await clickButton(page.getByRole('dialog'), buttonName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Waits until any visible element contains `text`. */
export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  const visibleMatches = page.getByText(text).filter({ visible: true });
  await expect.poll(() => visibleMatches.count(), { message: String(text) }).toBeGreaterThan(0);
}

/** Waits for the one element whose whole text is `text`. */
export function waitForText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).waitFor();
}
