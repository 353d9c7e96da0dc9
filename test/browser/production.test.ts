import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestAccount } from '../../dev/logins/createTestAccount';
import { signInPage } from '../../dev/logins/signInPage';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { spawnServerProcess } from '../../dev/server/spawnServerProcess';
import { seedWantedBooks } from '../../dev/simulation/seedRows';
import { launchChromium, PHONE_VIEWPORT } from '../../dev/web/startBrowserApp';
import { getToggle } from '../support/bookListPage';
import { expectText } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';

const BUILD_TIMEOUT_MS = 600_000;

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => resolve(directory, path));
}

function listBundledSources(directory: string): string[] {
  return listFiles(directory, '.map').flatMap((mapPath) =>
    JSON.parse(readFileSync(mapPath, 'utf8')).sources.map((source) =>
      relative('.', resolve(dirname(mapPath), source)),
    ),
  );
}

let database;
let server;
let browser;
beforeAll(async () => {
  const options = { env: { ...process.env, NODE_ENV: 'production' } };
  await promisify(execFile)('npm', ['run', 'build:web', '--', '--sourcemap', 'hidden'], options);
  await promisify(execFile)('npm', ['run', 'build:server'], options);
  database = await createTemporaryDatabase();
  server = await spawnServerProcess({ DATABASE_URL: database.url }, ['apps/server/dist/main.js']);
  browser = await launchChromium();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  await server.stop();
  await database.drop();
  for (const mapPath of listFiles('apps/web/dist', '.map')) rmSync(mapPath);
});

it.each(['web', 'server'])('bundles nothing from dev/ or test/ into the %s build', (app) => {
  const sources = listBundledSources(`apps/${app}/dist`);
  expect(sources).toContain('packages/types/src/entities.ts');
  expect(sources.filter((path) => /^((apps|packages)\/\w+\/)?(dev|test)\//.test(path))).toEqual([]);
});

it('serves scripts compressed and immutable', async () => {
  const html = await (await fetch(server.url)).text();
  const [scriptPath] = html.match(/\/assets\/index[^"]*\.js/);
  const { headers } = await fetch(server.url + scriptPath, {
    method: 'HEAD',
    headers: { 'Accept-Encoding': 'br' },
  });
  expect(headers.get('Content-Encoding')).toBe('br');
  expect(headers.get('Cache-Control')).toContain('immutable');
});

it('serves the page at an app route with revalidation', async () => {
  const { headers } = await fetch(`${server.url}/books/new`);
  expect(headers.get('Content-Type')).toContain('text/html');
  expect(headers.get('Cache-Control')).toBe('no-cache');
});

it('answers a missing asset with 404', async () => {
  expect((await fetch(`${server.url}/assets/missing.js`)).status).toBe(404);
});

it('reads a photo with the bundled worker', async () => {
  const { headers } = await createTestAccount(server);
  const body = readFileSync(SAMPLE_SHELF_PATH);
  const response = await fetch(`${server.url}/vision/spines`, { method: 'POST', headers, body });
  expect(await response.json()).toContainEqual(
    expect.objectContaining({ text: expect.stringMatching(/dune/i) }),
  );
});

it('says in the Limit sheet that ads and plans are in the phone app', async () => {
  const account = await createTestAccount(server);
  const books = ['Dune', 'Emma', 'Ulysses'].map((title) => ({ title, active: true }));
  await seedWantedBooks(server.url, account.tokens.accessToken, [
    ...books,
    { title: 'Walden', active: false },
  ]);
  const page = await browser.newPage({ baseURL: server.url, viewport: PHONE_VIEWPORT });
  await signInPage(page, account);

  await getToggle(page, 'Walden').click();
  await expectText(page, 'Ads are in the phone app');
  await expectText(page, 'Plans are available in the phone app');
  await inspectScreen(page, 'limit-production');
});

it('opens every tab with no console error, policy violation or third-party request', async () => {
  const page = await browser.newPage({ baseURL: server.url });
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on(
    'request',
    (request) => new URL(request.url()).origin !== server.url && problems.push(request.url()),
  );

  await signInPage(page, await createTestAccount(server));
  for (const name of ['Scan', 'Libraries', 'Account'])
    await page.getByRole('tab', { name }).click();
  await expectText(page, 'Delete account');
  expect(problems).toEqual([]);
});
