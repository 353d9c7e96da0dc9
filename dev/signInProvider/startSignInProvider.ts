import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { CreateOpenIdClient } from '@spinehound/server/auth/platform/SignInProvider';
import type { ProviderName } from '@spinehound/types';
import { allowInsecureRequests, Configuration } from 'openid-client';
import type { StandIn, StandInOptions } from '../server/StandIn';
import { providerEnvironment } from './credentials';

interface SignInProviderStandIn extends StandIn {
  /** The subjects whose refresh token the server has revoked. */
  revokedSubjects: string[];
}

async function startIssuer(name: ProviderName, options: StandInOptions, revokedSubjects: string[]) {
  const httpServer = createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  // The app is on localhost, so the callback is cross-site, as it is in production.
  const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  // Loaded on first use: generating an RSA key is slow, and most tests never sign in this way.
  async function loadListener(): Promise<RequestListener> {
    const { createProviderListener } = await import('./createProviderListener');
    return createProviderListener(name, issuer, options, (subject) =>
      revokedSubjects.push(subject),
    );
  }
  let listener: Promise<RequestListener> | undefined;
  httpServer.on('request', (request, response) => {
    listener ??= loadListener();
    void listener.then((handleRequest) => handleRequest(request, response));
  });

  return { issuer, httpServer };
}

/** Starts two OpenID providers on loopback, in place of Apple's and Google's. */
export async function startSignInProvider(options: StandInOptions): Promise<SignInProviderStandIn> {
  const revokedSubjects: string[] = [];
  const issuers = {
    apple: await startIssuer('apple', options, revokedSubjects),
    google: await startIssuer('google', options, revokedSubjects),
  };

  const createOpenIdClient: CreateOpenIdClient = ({ name, clientId, clientAuth }) => {
    const { issuer } = issuers[name];
    const metadata = {
      issuer,
      authorization_endpoint: `${issuer}/auth`,
      token_endpoint: `${issuer}/token`,
      revocation_endpoint: `${issuer}/token/revocation`,
      jwks_uri: `${issuer}/jwks`,
    };
    const openIdClient = new Configuration(metadata, clientId, undefined, clientAuth);
    allowInsecureRequests(openIdClient);
    return openIdClient;
  };

  async function close(): Promise<void> {
    for (const { httpServer } of Object.values(issuers)) {
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    }
  }

  return {
    environment: providerEnvironment,
    adapters: { createOpenIdClient },
    revokedSubjects,
    close,
  };
}
