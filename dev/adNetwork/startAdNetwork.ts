import { Hono } from 'hono';
import type { StandIn, StandInOptions } from '../server/StandIn';
import { adModeSchema, AdNetwork } from './AdNetwork';
import { REWARD_AD_UNIT_ID } from './CallbackSigner';
import { renderAdNetworkPage } from './renderAdNetworkPage';

const DELAY_CHECK_INTERVAL_MS = 500;

function createRoutes(network: AdNetwork): Hono {
  return new Hono()
    .get('/ads', (c) => c.html(renderAdNetworkPage(network)))
    .post('/ads', async (c) => {
      network.mode = adModeSchema.parse((await c.req.parseBody()).mode);
      return c.redirect('/dev/ads', 303);
    })
    .get('/ads/keys', (c) => c.json({ keys: [network.signer.getPublicKey()] }))
    .get('/ads/next', (c) =>
      c.json(network.mode === 'refuse' ? null : { durationSeconds: network.adDurationSeconds }),
    )
    .post('/ads/views/:ticket', async (c) => {
      await network.reportFinishedAd(c.req.param('ticket'));
      return c.body(null, 204);
    });
}

export function startAdNetwork({
  url,
  clock,
}: StandInOptions): Promise<StandIn & { network: AdNetwork }> {
  const network = new AdNetwork(url, clock);
  const delayCheck = setInterval(() => {
    network.sendDueCallbacks().catch(console.error);
  }, DELAY_CHECK_INTERVAL_MS);
  return Promise.resolve({
    network,
    environment: { ADMOB_REWARD_UNITS: REWARD_AD_UNIT_ID, ADMOB_KEYS_URL: `${url}/dev/ads/keys` },
    routes: createRoutes(network),
    close: () => Promise.resolve(clearInterval(delayCheck)),
  });
}
