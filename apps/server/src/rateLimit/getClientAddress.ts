import { isIP, isIPv6 } from 'node:net';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { RouterEnv } from '../http/router';
import type { Settings } from '../settings';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

/** One subscriber controls a whole IPv6 /64, so its addresses count as one. */
function normalizeAddress(rawAddress: string): string {
  const address = rawAddress.replace(IPV4_MAPPED_PREFIX, '').toLowerCase();
  return isIPv6(address) ? expandIPv6(address).split(':', 4).join(':') : address;
}

/** Each proxy appends one entry; the entries before those are the client's own claims. */
function getForwardedAddress(header: string, trustedProxyCount: number): string | undefined {
  if (trustedProxyCount === 0) return undefined;
  const address = header.split(',').at(-trustedProxyCount)?.trim();
  return address && isIP(address) ? address : undefined;
}

/** Returns the rate limit subject of a request that has no signed-in user. */
export function getClientAddress(c: Context<RouterEnv>, settings: Settings): string {
  const header = c.req.header('X-Forwarded-For') ?? '';
  const forwardedAddress = getForwardedAddress(header, settings.TRUSTED_PROXY_COUNT);
  return normalizeAddress(forwardedAddress ?? c.env.incoming.socket.remoteAddress ?? '');
}
