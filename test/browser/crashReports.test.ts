import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { expectText, getButton } from '../support/controls';

const API_KEY = '0123456789abcdef0123456789abcdef';
const SHARE_TOKEN = 'AAAAsharetokenAAAAAAAA';

const reports: string[] = [];
const collector = createServer(async (request, response) => {
  if (request.method === 'POST') reports.push(await text(request));
  response
    .writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' })
    .end();
});

let app;
let notifyUrl;
beforeAll(async () => {
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  notifyUrl = `http://127.0.0.1:${collector.address().port}/`;
  app = await startBrowserApp({
    environment: { BUGSNAG_API_KEY: API_KEY, BUGSNAG_NOTIFY_URL: notifyUrl },
  });
});
afterAll(async () => {
  await app.close();
  collector.close();
});

async function throwOnSharePage(page) {
  await page.goto(`/s/${SHARE_TOKEN}`);
  // Bugsnag installs this handler when it starts.
  await expect.poll(() => page.evaluate(() => globalThis.onerror !== null)).toBe(true);
  await page.evaluate(() => {
    console.log('Middlemarch');
    setTimeout(() => {
      throw new RangeError('Middlemarch', { cause: { title: 'Middlemarch' } });
    });
  });
}

it('reports an uncaught error without its message or the share link', async () => {
  await throwOnSharePage(await app.openDevice());
  await expect.poll(() => reports.length).toBe(1);

  const [report] = reports;
  expect(JSON.parse(report).events[0].exceptions[0].errorClass).toBe('RangeError');
  expect(report).not.toContain('Middlemarch');
  expect(report).not.toContain(SHARE_TOKEN);
});

it('keeps working when Bugsnag is unreachable', async () => {
  const page = await app.openDevice();
  await page.route(notifyUrl, (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url() === notifyUrl),
    throwOnSharePage(page),
  ]);

  await getButton(page, 'Open Spinehound').first().click();
  await expectText(page, 'Spot the books you want');
});
