import type { EmailChallenge, PlatformSignInRequest, PlatformTokens } from '@spinehound/types';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { computeSha256 } from '../../crypto/secrets';
import type { Mailer } from '../../mail/Mailer';
import { requireMailer } from '../emailCodes';
import { sendLinkCode, verifyLinkCode } from './linkCodes';
import { createInvalidGrantError, redeemGrant } from './redeemGrant';
import { platformGrants } from './schema';

export async function finishSignIn(
  context: ServerContext,
  mailer: Mailer | undefined,
  { code, secret, emailCode }: PlatformSignInRequest,
): Promise<PlatformTokens | EmailChallenge> {
  const [grant] = await context.db
    .select()
    .from(platformGrants)
    .where(
      and(
        eq(platformGrants.codeHash, computeSha256(code)),
        eq(platformGrants.secretHash, computeSha256(secret)),
        gt(platformGrants.expiresAt, new Date(context.clock.now())),
      ),
    );
  if (!grant) throw createInvalidGrantError();

  if (emailCode) await verifyLinkCode(context, grant, emailCode);
  const isEmailVerified = grant.isEmailVerified || Boolean(emailCode);
  const tokens = await redeemGrant(context, { ...grant, isEmailVerified });
  return tokens ?? sendLinkCode(context, requireMailer(mailer), grant);
}
