import { paidTierSchema, storePlatformSchema } from '@spinehound/types';
import { Hono } from 'hono';
import { z } from 'zod';
import type { DevStore } from './DevStore';

const customerSchema = z.object({ platform: storePlatformSchema, customerId: z.string() });
const orderSchema = z.object({ tier: paidTierSchema, accountId: z.uuid() });

/** The routes that the app's stand-in calls in place of StoreKit and Play Billing. */
export function createDeviceRoutes(store: DevStore): Hono {
  return new Hono()
    .get('/:platform/:customerId/receipts', (c) => {
      const { platform, customerId } = customerSchema.parse(c.req.param());
      const subscription = store.findEntitledSubscription(platform, customerId);
      return c.json(subscription ? [store.createReceipt(subscription)] : []);
    })
    .post('/:platform/:customerId/receipts', async (c) => {
      const customer = customerSchema.parse(c.req.param());
      const order = orderSchema.parse(await c.req.json());
      const subscription = await store.buyTier({ ...customer, ...order });
      return c.json(store.createReceipt(subscription));
    });
}
