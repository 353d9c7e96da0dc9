import type { ProviderName } from '@spinehound/types';
import { Configuration, enableNonRepudiationChecks } from 'openid-client';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { defineAppleProvider } from './apple';
import { defineGoogleProvider } from './google';
import type { CreateOpenIdClient, SignInProvider, SignInProviders } from './SignInProvider';

const PROVIDER_TIMEOUT_SECONDS = 8;

const createDefaultClient: CreateOpenIdClient = ({ metadata, clientId, clientAuth }) =>
  new Configuration(metadata, clientId, undefined, clientAuth);

export function createSignInProviders(
  { settings, clock }: Pick<ServerContext, 'settings' | 'clock'>,
  createOpenIdClient = createDefaultClient,
): SignInProviders {
  const providers = new Map<ProviderName, SignInProvider>();
  for (const definition of [defineAppleProvider(settings, clock), defineGoogleProvider(settings)]) {
    if (!definition) continue;
    const openIdClient = createOpenIdClient(definition);
    openIdClient.timeout = PROVIDER_TIMEOUT_SECONDS;
    // Without this call, openid-client does not verify the ID token's signature.
    enableNonRepudiationChecks(openIdClient);
    providers.set(definition.name, { ...definition, openIdClient });
  }
  return providers;
}

export function requireProvider(providers: SignInProviders, name: ProviderName): SignInProvider {
  const provider = providers.get(name);
  if (provider) return provider;
  const message = `${name.toUpperCase()}_SIGN_IN_CLIENT_ID is not set.`;
  throw new ApiError(503, 'provider_not_configured', message);
}
