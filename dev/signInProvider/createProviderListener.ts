import type { RequestListener } from 'node:http';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { computeSha256 } from '@spinehound/server/crypto/secrets';
import type { ProviderName } from '@spinehound/types';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { AccountClaims } from 'oidc-provider';
import { z } from 'zod';
import type { StandInOptions } from '../server/StandIn';
import { createOpenIdProvider } from './createOpenIdProvider';
import { CLIENT_IDS } from './credentials';

const PROVIDER_TITLES = { apple: 'Apple stand-in', google: 'Google stand-in' };

const accountFormSchema = z.object({
  email: z.string(),
  subject: z.string().optional(),
  verified: z.stringbool().default(false),
  hostedDomain: z.string().optional(),
  cancel: z.stringbool().default(false),
});
export type AccountForm = z.input<typeof accountFormSchema>;

function renderAccountPage(name: ProviderName, serverUrl: string) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${PROVIDER_TITLES[name]}</title>
      <link rel="stylesheet" href="${serverUrl}/dev/style.css" />
      <h1>${PROVIDER_TITLES[name]}</h1>
      <p>Sign in to Spinehound with any address.</p>
      <form method="post">
        <label>E-mail <input name="email" type="email" required autofocus /></label>
        <label><input name="verified" type="checkbox" checked /> Verified</label>
        <button>Continue</button>
        <button name="cancel" value="true" formnovalidate>Cancel</button>
      </form>
    </html>`;
}

/** Serves one OpenID provider and its account page. */
export function createProviderListener(
  name: ProviderName,
  issuer: string,
  options: StandInOptions,
  onTokenRevoked: (subject: string) => void,
): RequestListener {
  const accounts = new Map<string, AccountClaims>();
  const provider = createOpenIdProvider(name, issuer, accounts, options);
  provider.on('refresh_token.destroyed', ({ accountId }) => onTokenRevoked(accountId));

  async function buildInteractionResult(form: z.output<typeof accountFormSchema>) {
    if (form.cancel) {
      return { error: name === 'apple' ? 'user_cancelled_authorize' : 'access_denied' };
    }
    const accountId = form.subject ?? computeSha256(name + form.email);
    accounts.set(accountId, {
      sub: accountId,
      email: form.email,
      email_verified: name === 'apple' ? String(form.verified) : form.verified,
      hd: form.hostedDomain,
    });
    const grant = new provider.Grant({ accountId, clientId: CLIENT_IDS[name] });
    grant.addOIDCScope('openid email');
    return { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } };
  }

  const accountRoutes = new Hono<{ Bindings: HttpBindings }>()
    .get('/interaction/:uid', (c) => c.html(renderAccountPage(name, options.url)))
    .post('/interaction/:uid', async (c) => {
      const result = await buildInteractionResult(accountFormSchema.parse(await c.req.parseBody()));
      const resumeUrl = await provider.interactionResult(c.env.incoming, c.env.outgoing, result);
      return c.redirect(resumeUrl, 303);
    });

  const handleAccountRequest = getRequestListener(accountRoutes.fetch);
  const handleProtocolRequest = provider.callback();
  return (request, response) => {
    if (request.url?.startsWith('/interaction/')) void handleAccountRequest(request, response);
    else void handleProtocolRequest(request, response);
  };
}
