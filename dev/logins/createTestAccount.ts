import { randomUUID } from 'node:crypto';
import { hashSecret } from '@spinehound/server/auth/argon2';
import { issueTokens } from '@spinehound/server/auth/tokens/issueTokens';
import type { ServerContext } from '@spinehound/server/context';
import { users } from '@spinehound/server/users/schema';
import { accountSchema, tokenPairSchema, type Credentials } from '@spinehound/types';
import { readJson, sendRequest, TestAccount } from './TestAccount';

export const TEST_PASSWORD = 'spinehound-test';

let testPasswordHash: Promise<string> | undefined;

export function generateCredentials(): Credentials {
  return { email: `reader-${randomUUID().slice(-12)}@example.com`, password: TEST_PASSWORD };
}

/** Signs up over HTTP. The server allows 100 sign-ups from one address in 15 minutes. */
export async function createTestAccount(
  { url }: { url: string },
  credentials: Partial<Credentials> = {},
): Promise<TestAccount> {
  const { email, password } = { ...generateCredentials(), ...credentials };
  const signUpResponse = await sendRequest('POST', `${url}/auth/signup`, { email, password });
  const tokens = tokenPairSchema.parse(await readJson(signUpResponse));
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  const { id } = accountSchema.parse(await readJson(await fetch(`${url}/me`, { headers })));
  return new TestAccount(url, id, email, password, tokens);
}

/** Writes an account to the database, with no rate limit and one shared password hash. */
export async function insertTestAccount(server: {
  url: string;
  context: Pick<ServerContext, 'db' | 'clock'>;
}): Promise<TestAccount> {
  const { db, clock } = server.context;
  const { email, password } = generateCredentials();
  const id = randomUUID();
  testPasswordHash ??= hashSecret(TEST_PASSWORD);
  const user = {
    id,
    email,
    passwordHash: await testPasswordHash,
    createdAt: new Date(clock.now()),
  };
  const tokens = await db.transaction(async (transaction) => {
    await transaction.insert(users).values(user);
    return issueTokens(transaction, id, clock.now());
  });
  return new TestAccount(server.url, id, email, password, tokens);
}
