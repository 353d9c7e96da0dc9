import { afterAll, beforeAll, expect, it } from 'vitest';
import { createAdViewer } from '../../dev/adNetwork/createAdViewer';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import { getBonusCount } from '../support/adViewer';

let server;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

async function submitForm(path: string, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  return (await fetch(server.url + path, { method: 'POST', body })).text();
}

it("sets the ad network's behaviour", async () => {
  expect(await submitForm('/dev/ads', { mode: 'delay' })).toContain('Current behaviour: delay');
});

it('advances the clock until the next bonus has one minute left', async () => {
  const viewer = await createAdViewer(server);
  await viewer.earnBonus();
  await submitForm('/dev/clock/next-expiry', { remainingMs: '60000' });

  const { bonuses, serverTime } = await viewer.account.getAccount();
  expect(Date.parse(bonuses[0].expiresAt) - Date.parse(serverTime)).toBeLessThanOrEqual(60_000);
});

it('advances the clock by a day', async () => {
  const viewer = await createAdViewer(server);
  await viewer.earnBonus();
  await submitForm('/dev/clock/advance', { durationMs: '86400000' });

  expect(await getBonusCount(viewer)).toBe(0);
});
