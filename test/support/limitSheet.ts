import type { Page } from 'playwright-core';

export function getLimitSheet(page: Page) {
  return page.getByRole('dialog', { name: "You're at your limit" });
}

export function getWatchButton(page: Page) {
  return page.getByRole('button', { name: 'Watch an ad for +1 book (24 h)' });
}
