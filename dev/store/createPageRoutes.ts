import { Hono } from 'hono';
import { html } from 'hono/html';
import { renderDevPage } from '../server/renderDevPage';
import { isEntitled, type DevStore } from './DevStore';
import type { DevSubscription } from './StoreProtocol';

const ACTIONS = [
  { method: 'cancelRenewal', label: 'Cancel renewal' },
  { method: 'failPayment', label: 'Decline payment' },
  { method: 'refundPayment', label: 'Refund' },
  { method: 'expireSubscription', label: 'Expire now' },
] as const;

function renderSubscription(subscription: DevSubscription) {
  const { id, platform, accountId, status, tier, renewalTier, expiresAt } = subscription;
  const controls = html`<p>
      ${renewalTier ? `Renews as ${renewalTier}` : 'Ends'} on ${new Date(expiresAt).toUTCString()}
    </p>
    <form method="post" action="/dev/store/subscriptions/${id}">
      ${ACTIONS.map(
        ({ method, label }) => html`<button name="method" value="${method}">${label}</button>`,
      )}
    </form>`;
  return html`<article>
    <h2>${tier} on ${platform}: ${status}</h2>
    <p>Account ${accountId}</p>
    ${isEntitled(subscription) && controls}
  </article>`;
}

export function createPageRoutes(store: DevStore): Hono {
  return new Hono()
    .get('/', (c) => {
      const articles = [...store.subscriptions.values()].reverse().map(renderSubscription);
      const content = html`<p>
          Buy or change a plan in the app, under Account. A period lasts 30 days on the
          <a href="/dev/clock">test clock</a>. A restart empties this store.
        </p>
        ${articles.length > 0 ? articles : html`<p>No subscriptions yet.</p>`}`;
      return c.html(renderDevPage('Store', content));
    })
    .get('/terms', (c) => {
      const content = html`<p>In production, this link opens <code>TERMS_URL</code>.</p>`;
      return c.html(renderDevPage('Terms of use', content));
    })
    .post('/subscriptions/:id', async (c) => {
      const form = await c.req.parseBody();
      const action = ACTIONS.find(({ method }) => method === form.method);
      const subscription = store.subscriptions.get(c.req.param('id'));
      if (!action || !subscription) return c.notFound();
      await store[action.method](subscription);
      return c.redirect('/dev/store', 303);
    });
}
