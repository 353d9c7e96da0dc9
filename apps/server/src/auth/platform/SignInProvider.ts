import type { ProviderName } from '@spinehound/types';
import type { ClientAuth, Configuration, IDToken, ServerMetadata } from 'openid-client';

/** What differs between the OpenID providers. */
export interface ProviderDefinition {
  name: ProviderName;
  metadata: ServerMetadata;
  clientId: string;
  clientAuth: ClientAuth;
  authorizationParameters: Record<string, string>;
  supportsPkce: boolean;
  /** Whether the provider is authoritative for the address in `claims`. */
  isEmailVerified(claims: IDToken): boolean;
  /** Set when the provider's refresh token must be kept, to revoke it on account deletion. */
  tokenEncryptionKey?: Buffer;
}

export interface SignInProvider extends ProviderDefinition {
  openIdClient: Configuration;
}

/** The configured providers. */
export type SignInProviders = ReadonlyMap<ProviderName, SignInProvider>;

export type CreateOpenIdClient = (definition: ProviderDefinition) => Configuration;
