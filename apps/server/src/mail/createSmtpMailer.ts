import { createTransport } from 'nodemailer';
import { getRequiredSetting } from '../getRequiredSetting';
import type { Settings } from '../settings';
import type { Mailer } from './Mailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

/** Returns undefined when `SMTP_HOST` is unset. */
export function createSmtpMailer(settings: Settings): Mailer | undefined {
  const { SMTP_HOST: host, SMTP_PORT: port, SMTP_USER: user } = settings;
  if (!host) return undefined;

  const from = getRequiredSetting(settings, 'MAIL_FROM', 'SMTP_HOST');
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // Without this, nodemailer sends in cleartext to a server that offers no STARTTLS.
    requireTLS: settings.SMTP_REQUIRE_TLS,
    auth: user
      ? { user, pass: getRequiredSetting(settings, 'SMTP_PASSWORD', 'SMTP_USER') }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
