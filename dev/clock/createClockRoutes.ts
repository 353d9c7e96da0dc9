import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spinehound/logic';
import { bonuses } from '@spinehound/server/ads/schema';
import type { ServerContext } from '@spinehound/server/context';
import { notifyAccountChanged } from '@spinehound/server/sync/notifyAccountChanged';
import { users } from '@spinehound/server/users/schema';
import { gt, min } from 'drizzle-orm';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { renderDevPage } from '../server/renderDevPage';
import type { TestClock } from '../server/TestClock';

const durationSchema = z.coerce.number().int().nonnegative();

function renderClockPage(nowMs: number) {
  return renderDevPage(
    'Clock',
    html`<p role="status">Server time: ${new Date(nowMs).toISOString()}</p>
      <p>
        Every online device takes the new time at once. The clock only moves forward, and returns to
        real time when the server restarts.
      </p>
      <h2>Advance by</h2>
      <form method="post" action="/dev/clock/advance">
        <button name="durationMs" value="${MINUTE_MS}">1 minute</button>
        <button name="durationMs" value="${HOUR_MS}">1 hour</button>
        <button name="durationMs" value="${DAY_MS}">1 day</button>
        <button name="durationMs" value="${31 * DAY_MS}">31 days</button>
      </form>
      <h2>Advance until the next bonus has</h2>
      <form method="post" action="/dev/clock/next-expiry">
        <button name="remainingMs" value="${MINUTE_MS}">1 minute left</button>
        <button name="remainingMs" value="5000">5 seconds left</button>
      </form>`,
  );
}

export function createClockRoutes({ db }: ServerContext, clock: TestClock): Hono {
  // The app derives its time from `GET /me`, so waking a device also moves its clock.
  clock.onAdvance(async () => {
    const userRows = await db.select({ id: users.id }).from(users);
    await Promise.all(userRows.map(({ id }) => notifyAccountChanged(db, id)));
  });

  return new Hono()
    .get('/clock', (c) => c.html(renderClockPage(clock.now())))
    .post('/clock/advance', async (c) => {
      await clock.advance(durationSchema.parse((await c.req.parseBody()).durationMs));
      return c.redirect('/dev/clock', 303);
    })
    .post('/clock/next-expiry', async (c) => {
      const thresholdMs = clock.now() + durationSchema.parse((await c.req.parseBody()).remainingMs);
      const [next] = await db
        .select({ expiresAt: min(bonuses.expiresAt) })
        .from(bonuses)
        .where(gt(bonuses.expiresAt, new Date(thresholdMs)));
      if (next?.expiresAt) await clock.advance(next.expiresAt.getTime() - thresholdMs);
      return c.redirect('/dev/clock', 303);
    });
}
