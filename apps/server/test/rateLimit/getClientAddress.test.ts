import { expect, it } from 'vitest';
import { createRouter } from '../../src/http/router';
import { getClientAddress } from '../../src/rateLimit/getClientAddress';

async function resolveAddress({ remoteAddress = '192.0.2.1', forwardedFor = '', proxyCount = 0 }) {
  const routes = createRouter().get('/', (c) =>
    c.text(getClientAddress(c, { TRUSTED_PROXY_COUNT: proxyCount })),
  );
  const headers = { 'X-Forwarded-For': forwardedFor };
  const response = await routes.request(
    '/',
    { headers },
    { incoming: { socket: { remoteAddress } } },
  );
  return response.text();
}

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  expect(await resolveAddress({ forwardedFor: '203.0.113.1' })).toBe('192.0.2.1');
});

it.each([
  [1, '203.0.113.3'],
  [2, '203.0.113.2'],
])('counts %i trusted proxies from the end of X-Forwarded-For', async (proxyCount, expected) => {
  const forwardedFor = '203.0.113.1, 203.0.113.2, 203.0.113.3';
  expect(await resolveAddress({ forwardedFor, proxyCount })).toBe(expected);
});

it.each(['', 'unknown'])('uses the socket address when the entry is "%s"', async (forwardedFor) => {
  expect(await resolveAddress({ forwardedFor, proxyCount: 1 })).toBe('192.0.2.1');
});

it('unwraps an IPv4-mapped address', async () => {
  expect(await resolveAddress({ remoteAddress: '::ffff:192.0.2.7' })).toBe('192.0.2.7');
});

it.each(['2001:db8:0:1::1', '2001:DB8::1:a:b:c:d'])(
  'reduces %s to its /64',
  async (remoteAddress) => {
    expect(await resolveAddress({ remoteAddress })).toBe('2001:0db8:0000:0001');
  },
);
