import { once } from 'node:events';
import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections and resolves when the requests in progress have been answered. */
export async function drainHttpServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
