import type { Logger } from 'pino';
import { getErrorCode } from '../db/errors';
import type { Mailer, MailMessage } from './Mailer';

/** Returns whether `message` was accepted. Never rejects. */
export async function trySendMail(
  mailer: Mailer,
  message: MailMessage,
  logger: Logger,
): Promise<boolean> {
  try {
    await mailer.send(message);
    return true;
  } catch (error) {
    // Only the code is logged, because an SMTP error message can quote the recipient.
    const code = error instanceof Error ? getErrorCode(error) : undefined;
    logger.error({ code }, 'sending mail failed');
    return false;
  }
}
