import type { Credentials } from '@spinehound/types';
import type { Page } from 'playwright-core';

/** Signs `page` in through the Sign-in screen, and resolves on the Book List. */
export async function signInPage(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL('**/books');
}
