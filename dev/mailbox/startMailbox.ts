import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { StandIn, StandInOptions } from '../server/StandIn';
import { createMailboxRoutes, type ReceivedMessage } from './createMailboxRoutes';

export interface Mailbox extends StandIn {
  /** Newest first. */
  messages: ReceivedMessage[];
}

/** Starts an SMTP server on loopback that keeps every message and delivers none. */
export async function startMailbox(
  { clock }: StandInOptions,
  serverOptions: SMTPServerOptions = {},
): Promise<Mailbox> {
  const messages: ReceivedMessage[] = [];

  async function storeMessage(stream: NodeJS.ReadableStream, recipients: string[]): Promise<void> {
    const { from, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const receivedAt = new Date(clock.now());
    messages.unshift({ sender: from?.address ?? '', recipients, subject, text, receivedAt });
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      storeMessage(stream, recipients).then(() => callback(), callback);
    },
    ...serverOptions,
  });
  smtpServer.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    messages,
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String((socketServer.address() as AddressInfo).port),
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Spinehound <no-reply@spinehound.example>',
    },
    routes: createMailboxRoutes(messages),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
