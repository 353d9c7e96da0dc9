import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { GOOGLE_NOTIFICATION_PATH } from '@spinehound/server/billing/createStores';
import type { StoreEndpoints } from '@spinehound/server/billing/storeEndpoints';
import { decodeJws, signJws } from '@spinehound/server/crypto/jws';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import type { StandInOptions } from '../../server/StandIn';
import type { DevSubscription, StoreEvent, StoreProtocol } from '../StoreProtocol';
import { describePurchase } from './describePurchase';

const CLIENT_EMAIL = 'billing@dev-store.example';
const PUSH_EMAIL = 'push@dev-store.example';
const KEY_ID = 'dev-key';
const TOKEN_LIFETIME_SECONDS = 3600;

const NOTIFICATION_TYPES: Record<StoreEvent, number> = {
  renewed: 2,
  cancelled: 3,
  purchased: 4,
  changed: 4,
  held: 5,
  paymentFailed: 6,
  refunded: 12,
  expired: 13,
};

const tokenRequestSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});
const assertionHeaderSchema = z.object({ alg: z.literal('RS256') });
const assertionClaimsSchema = z.object({
  iss: z.literal(CLIENT_EMAIL),
  scope: z.literal('https://www.googleapis.com/auth/androidpublisher'),
  aud: z.string(),
  iat: z.int(),
  exp: z.int(),
});

/** Google's token endpoint, the Play Developer API and Pub/Sub push requests. */
export class GoogleProtocol implements StoreProtocol {
  readonly routes = new Hono();
  readonly endpoints: StoreEndpoints['google'];
  private readonly accessTokenExpiries = new Map<string, number>();
  // One short key serves the service account and Pub/Sub, because every test server generates it.
  private readonly keys = generateKeyPairSync('rsa', { modulusLength: 1024 });
  readonly environment = {
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: String(this.keys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    GOOGLE_PLAY_PUSH_EMAIL: PUSH_EMAIL,
  };

  constructor(
    private readonly options: StandInOptions,
    private readonly subscriptions: Map<string, DevSubscription>,
  ) {
    const apiUrl = `${options.url}/dev/store/api/google`;
    this.endpoints = { apiUrl, tokenUrl: `${apiUrl}/token`, keysUrl: `${apiUrl}/certs` };
    this.routes.route('/', this.createOAuthRoutes());
    this.routes.route('/androidpublisher/v3/applications', this.createPurchaseRoutes());
  }

  createReceipt(subscription: DevSubscription): string {
    return subscription.id;
  }

  createNotification({ id, appId }: DevSubscription, event: StoreEvent) {
    const notificationType = NOTIFICATION_TYPES[event];
    return this.createPushRequest({
      packageName: appId,
      subscriptionNotification: { version: '1.0', notificationType, purchaseToken: id },
    });
  }

  createPushRequest(notificationFields: object, claimOverrides: object = {}) {
    const now = this.options.clock.now();
    const claims = {
      iss: 'https://accounts.google.com',
      aud: this.options.url + GOOGLE_NOTIFICATION_PATH,
      email: PUSH_EMAIL,
      email_verified: true,
      exp: Math.floor(now / 1000) + TOKEN_LIFETIME_SECONDS,
      ...claimOverrides,
    };
    const idToken = signJws({ alg: 'RS256', kid: KEY_ID }, claims, this.keys.privateKey);
    const notification = { version: '1.0', eventTimeMillis: String(now), ...notificationFields };
    const data = Buffer.from(JSON.stringify(notification)).toString('base64');
    return {
      path: GOOGLE_NOTIFICATION_PATH,
      headers: { Authorization: `Bearer ${idToken}` },
      body: { message: { data, messageId: randomUUID() } },
    };
  }

  private createOAuthRoutes(): Hono {
    const publicKey = { ...this.keys.publicKey.export({ format: 'jwk' }), kid: KEY_ID };
    return new Hono()
      .get('/certs', (c) => c.json({ keys: [publicKey] }))
      .post('/token', async (c) => {
        const { assertion } = tokenRequestSchema.parse(await c.req.parseBody());
        if (!this.isValidAssertion(assertion)) return c.json({ error: 'invalid_grant' }, 400);
        const token = randomUUID();
        const expiry = this.options.clock.now() + TOKEN_LIFETIME_SECONDS * 1000;
        this.accessTokenExpiries.set(token, expiry);
        return c.json({ access_token: token, expires_in: TOKEN_LIFETIME_SECONDS });
      });
  }

  private createPurchaseRoutes(): Hono {
    const verifyToken = (token: string) =>
      (this.accessTokenExpiries.get(token) ?? 0) > this.options.clock.now();
    return new Hono()
      .use(bearerAuth({ verifyToken }))
      .get('/:appId/purchases/subscriptionsv2/tokens/:token', (c) => {
        const { appId, token } = c.req.param();
        return c.json(describePurchase(this.getSubscription(appId, token)));
      })
      .post('/:appId/purchases/subscriptions/:productId/tokens/:tokenAndMethod', (c) => {
        const { appId, tokenAndMethod } = c.req.param();
        const [token = '', method] = tokenAndMethod.split(':');
        if (method !== 'acknowledge') return c.notFound();
        this.getSubscription(appId, token).isAcknowledged = true;
        return c.body(null, 204);
      });
  }

  private getSubscription(appId: string, token: string): DevSubscription {
    const subscription = this.subscriptions.get(token);
    if (subscription?.appId !== appId) throw new HTTPException(400, { message: 'Invalid Value' });
    return subscription;
  }

  private isValidAssertion(assertion: string): boolean {
    const decoded = decodeJws(assertion, assertionHeaderSchema, assertionClaimsSchema);
    if (!decoded?.isSignedBy(this.keys.publicKey)) return false;
    const { aud, exp } = decoded.payload;
    return aud === this.endpoints.tokenUrl && exp * 1000 > this.options.clock.now();
  }
}
