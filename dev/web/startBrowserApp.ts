import { createWebAppRoutes } from '@spinehound/server/http/webAppRoutes';
import type { Environment } from '@spinehound/server/settings';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import which from 'which';
import { startTemporaryServer } from '../server/startTemporaryServer';
import { DEV_APP_DIRECTORY } from './buildDevApp';

export const PHONE_VIEWPORT = { width: 360, height: 760 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export async function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || (await which('chromium'));
  return chromium.launch({ executablePath, args: extraArguments });
}

interface BrowserAppOptions {
  environment?: Environment;
  chromiumArguments?: string[];
}

export type BrowserApp = Awaited<ReturnType<typeof startBrowserApp>>;

/** Serves the built dev entry point, under the production headers, to a headless Chromium. */
export async function startBrowserApp({ environment, chromiumArguments }: BrowserAppOptions = {}) {
  const server = await startTemporaryServer({
    environment,
    createWebAppRoutes: () => createWebAppRoutes(DEV_APP_DIRECTORY),
  });
  const browser = await launchChromium(chromiumArguments);

  /** Opens a blank page with its own storage, as on a separate device. */
  async function openDevice(options: BrowserContextOptions = {}): Promise<Page> {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: PHONE_VIEWPORT,
      colorScheme: 'dark',
      serviceWorkers: 'block',
      ...options,
    });
    return context.newPage();
  }

  async function closeDevices(): Promise<void> {
    await Promise.all(browser.contexts().map((context) => context.close()));
  }

  async function close(): Promise<void> {
    await browser.close();
    await server.close();
  }

  return { server, openDevice, closeDevices, close };
}
