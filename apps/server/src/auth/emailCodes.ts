import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@spinehound/logic';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@spinehound/types';
import { ApiError } from '../http/ApiError';
import type { Mailer, MailMessage } from '../mail/Mailer';

export const EMAIL_CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;

const MESSAGE_TEXTS = {
  reset: {
    subject: 'Reset your Spinehound password',
    instruction: 'Enter this code in Spinehound to choose a new password:',
  },
  link: {
    subject: 'Confirm your Spinehound sign-in',
    instruction: 'Enter this code in Spinehound to add Apple or Google sign-in to your account:',
  },
};

export function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

export function composeCodeMessage(
  purpose: keyof typeof MESSAGE_TEXTS,
  to: string,
  code: string,
): MailMessage {
  const { subject, instruction } = MESSAGE_TEXTS[purpose];
  const paragraphs = [
    instruction,
    code,
    `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never give it to anyone.`,
    "If you didn't ask for it, ignore this e-mail. Your account hasn't changed.",
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}

export function requireMailer(mailer: Mailer | undefined): Mailer {
  if (mailer) return mailer;
  throw new ApiError(503, 'mail_unavailable', 'E-mail is off because SMTP_HOST is not set.');
}

export function createInvalidCodeError(): ApiError {
  const message = `The code is incorrect, expired, or past ${MAX_CODE_ATTEMPTS} attempts.`;
  return new ApiError(400, 'invalid_code', message);
}
