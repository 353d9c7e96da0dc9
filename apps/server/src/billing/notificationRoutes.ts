import { createRoute, z } from '@hono/zod-openapi';
import type { ServerContext } from '../context';
import { describeErrorResponse, describeJsonBody } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { GOOGLE_NOTIFICATION_PATH, requireStore, type Stores } from './createStores';
import { recordSubscription } from './recordSubscription';
import type { StoreSubscription } from './Store';

const responses = {
  200: { description: 'The notification is authentic and has been processed.' },
  403: describeErrorResponse('The notification is not authentic.'),
  503: describeErrorResponse('The store is not configured, or is unavailable. It will retry.'),
};

const appleRoute = createRoute({
  method: 'post',
  path: '/billing/notifications/apple',
  summary: 'Receive an App Store server notification (version 2)',
  request: { body: describeJsonBody(z.object({ signedPayload: z.string() })) },
  responses,
});

const googleRoute = createRoute({
  method: 'post',
  path: GOOGLE_NOTIFICATION_PATH,
  summary: 'Receive a Google Play real-time developer notification from Pub/Sub',
  request: { body: describeJsonBody(z.object({ message: z.object({ data: z.string() }) })) },
  responses,
});

export function createNotificationRoutes({ db }: ServerContext, stores: Stores): Router {
  const routes = createRouter();

  async function processSubscription(subscription: StoreSubscription | null): Promise<void> {
    if (!subscription) return;
    const row = await recordSubscription(db, subscription);
    // A purchase that no account owns stays unacknowledged, so that Google refunds it.
    if (row) await subscription.acknowledge?.();
  }

  routes.openapi(appleRoute, async (c) => {
    const { signedPayload } = c.req.valid('json');
    const appStore = requireStore(stores, 'ios');
    await processSubscription(await appStore.fetchByNotification(signedPayload));
    return c.body(null, 200);
  });

  routes.openapi(googleRoute, async (c) => {
    const { message } = c.req.valid('json');
    const idToken = c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
    const googlePlay = requireStore(stores, 'android');
    await processSubscription(await googlePlay.fetchByNotification(idToken, message.data));
    return c.body(null, 200);
  });

  return routes;
}
