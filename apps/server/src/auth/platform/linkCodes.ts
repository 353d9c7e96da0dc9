import type { EmailChallenge } from '@spinehound/types';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { Mailer } from '../../mail/Mailer';
import { trySendMail } from '../../mail/trySendMail';
import { enforceRateLimit } from '../../rateLimit/rateLimit';
import { hashSecret, verifySecret } from '../argon2';
import {
  composeCodeMessage,
  createInvalidCodeError,
  EMAIL_CODE_LIFETIME_MS,
  generateEmailCode,
  MAX_CODE_ATTEMPTS,
} from '../emailCodes';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { platformGrants, type PlatformGrant } from './schema';

/** Mails the code that proves the grant's address. One grant sends at most one message. */
export async function sendLinkCode(
  context: ServerContext,
  mailer: Mailer,
  { codeHash, email, emailCodeHash }: PlatformGrant,
): Promise<EmailChallenge> {
  if (!email) throw new Error('A grant without an email cannot be linked.');
  if (emailCodeHash) return { codeSentTo: email };

  await enforceRateLimit(context, AUTH_RATE_LIMITS.codeByEmail, email);
  const code = generateEmailCode();
  const isSent = await trySendMail(mailer, composeCodeMessage('link', email, code), context.logger);
  if (!isSent) throw new ApiError(503, 'mail_unavailable', 'The SMTP server refused the message.');

  await context.db
    .update(platformGrants)
    .set({
      emailCodeHash: await hashSecret(code),
      expiresAt: new Date(context.clock.now() + EMAIL_CODE_LIFETIME_MS),
    })
    .where(eq(platformGrants.codeHash, codeHash));
  return { codeSentTo: email };
}

/** Counts one attempt, and throws unless `emailCode` is the code that was mailed for `grant`. */
export async function verifyLinkCode(
  { db }: ServerContext,
  grant: PlatformGrant,
  emailCode: string,
): Promise<void> {
  const [countedGrant] = await db
    .update(platformGrants)
    .set({ attemptCount: sql`${platformGrants.attemptCount} + 1` })
    .where(
      and(
        eq(platformGrants.codeHash, grant.codeHash),
        lt(platformGrants.attemptCount, MAX_CODE_ATTEMPTS),
      ),
    )
    .returning();
  if (!(await verifySecret(emailCode, countedGrant?.emailCodeHash))) throw createInvalidCodeError();
}
