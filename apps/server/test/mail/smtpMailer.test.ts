import { afterEach, expect, it } from 'vitest';
import { startMailbox } from '../../../../dev/mailbox/startMailbox';
import { DATABASE_URL } from '../../../../dev/server/databases';
import { createLogger } from '../../src/logger';
import { createSmtpMailer } from '../../src/mail/createSmtpMailer';
import { trySendMail } from '../../src/mail/trySendMail';
import { parseSettings } from '../../src/settings';

const MESSAGE = { to: 'reader@example.com', subject: 'Les Misérables', text: 'Война и мир\n' };

let mailbox;
afterEach(() => mailbox.close());

async function connectMailer(environment = {}, serverOptions = {}) {
  mailbox = await startMailbox({ clock: Date }, serverOptions);
  const settings = parseSettings({ DATABASE_URL, ...mailbox.environment, ...environment });
  return { settings, mailer: createSmtpMailer(settings) };
}

it('delivers a message from MAIL_FROM', async () => {
  const { mailer } = await connectMailer({ MAIL_FROM: 'Spinehound <mail@example.com>' });
  await mailer.send(MESSAGE);
  const { to, subject, text } = MESSAGE;
  expect(mailbox.messages).toMatchObject([
    { sender: 'mail@example.com', recipients: [to], subject, text },
  ]);
});

it('authenticates with SMTP_USER and SMTP_PASSWORD', async () => {
  const logins = [];
  function onAuth({ username, password }, _session, callback) {
    logins.push({ username, password });
    callback(null, { user: username });
  }
  const { mailer } = await connectMailer({ SMTP_USER: 'app', SMTP_PASSWORD: 'secret' }, { onAuth });
  await mailer.send(MESSAGE);
  expect(logins).toEqual([{ username: 'app', password: 'secret' }]);
});

it('by default sends nothing to a server that offers no TLS', async () => {
  const { mailer } = await connectMailer({ SMTP_REQUIRE_TLS: '' });
  await expect(mailer.send(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(mailbox.messages).toEqual([]);
});

it('logs a refused message without its recipient', async () => {
  const onRcptTo = ({ address }, _session, callback) => callback(new Error(`Unknown ${address}`));
  const { mailer, settings } = await connectMailer({}, { onRcptTo });
  const logLines = [];
  const logger = createLogger(settings, { write: (line) => logLines.push(line) });

  expect(await trySendMail(mailer, MESSAGE, logger)).toBe(false);
  expect(logLines.join()).toContain('EENVELOPE');
  expect(logLines.join()).not.toContain(MESSAGE.to);
});
