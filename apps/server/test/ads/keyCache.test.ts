import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spinehound/logic';
import { pino } from 'pino';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { CallbackSigner } from '../../../../dev/adNetwork/CallbackSigner';
import { VerifierKeyCache } from '../../src/ads/admob/VerifierKeyCache';
import { startKeyServer } from './startKeyServer';

const firstSigner = new CallbackSigner(3335741209);
const secondSigner = new CallbackSigner(2);
const FIRST_KEY_ID = '3335741209';
const SECOND_KEY_ID = '2';

let keyServer, cache, nowMs;

beforeEach(async () => {
  nowMs = 0;
  keyServer = await startKeyServer([firstSigner]);
  cache = new VerifierKeyCache(keyServer.url, { now: () => nowMs }, pino({ level: 'silent' }));
});
afterEach(() => keyServer.close());

it('fetches once for concurrent and later lookups', async () => {
  await Promise.all([cache.findKey(FIRST_KEY_ID), cache.findKey(FIRST_KEY_ID)]);
  expect(await cache.findKey(FIRST_KEY_ID)).toBeDefined();
  expect(keyServer.requestCount).toBe(1);
});

it('finds a rotated key on its first use', async () => {
  await cache.refresh();
  keyServer.signers = [secondSigner];
  expect(await cache.findKey(SECOND_KEY_ID)).toBeDefined();
});

it('refetches for unknown key ids at most once a minute', async () => {
  await cache.refresh();
  for (const keyId of ['7', '8', '9']) await cache.findKey(keyId);
  expect(keyServer.requestCount).toBe(2);

  nowMs += MINUTE_MS;
  await cache.findKey('7');
  expect(keyServer.requestCount).toBe(3);
});

it('drops a withdrawn key after an hour', async () => {
  await cache.refresh();
  keyServer.signers = [secondSigner];
  nowMs += HOUR_MS;
  await expect.poll(() => cache.findKey(FIRST_KEY_ID), { timeout: 20_000 }).toBeUndefined();
});

it('keeps its keys through an outage shorter than 24 hours', async () => {
  await cache.refresh();
  keyServer.status = 500;
  nowMs += DAY_MS - 1;
  await cache.refresh();
  expect(await cache.findKey(FIRST_KEY_ID)).toBeDefined();
});

it('never uses keys that are 24 hours old', async () => {
  await cache.refresh();
  keyServer.status = 500;
  nowMs += DAY_MS;
  await expect(cache.findKey(FIRST_KEY_ID)).rejects.toMatchObject({ status: 503 });
});

it('does not replace its keys with an empty list', async () => {
  await cache.refresh();
  keyServer.signers = [];
  await cache.refresh();
  expect(await cache.findKey(FIRST_KEY_ID)).toBeDefined();
});

it('retries a failed fetch of a rotated key without waiting a minute', async () => {
  await cache.refresh();
  Object.assign(keyServer, { status: 500, signers: [secondSigner] });
  await expect(cache.findKey(SECOND_KEY_ID)).rejects.toMatchObject({ status: 503 });

  keyServer.status = 200;
  expect(await cache.findKey(SECOND_KEY_ID)).toBeDefined();
});
