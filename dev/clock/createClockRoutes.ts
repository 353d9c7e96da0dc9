import type { ServerContext } from '@spinehound/server/context';
import { Hono } from 'hono';
import type { TestClock } from '../server/TestClock';

export function createClockRoutes(context: ServerContext, clock: TestClock): Hono {
  return new Hono().get('/clock', (c) =>
    c.json({ now: clock.now(), url: context.settings.PUBLIC_URL }),
  );
}
