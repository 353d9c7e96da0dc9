import { Hono } from 'hono';
import { html } from 'hono/html';
import { renderDevPage } from '../server/renderDevPage';

export interface ReceivedMessage {
  sender: string;
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: Date;
}

function renderMessage({ recipients, subject, text, receivedAt }: ReceivedMessage) {
  return html`<article>
    <h2>${subject}</h2>
    <p>To ${recipients.join(', ')} · ${receivedAt.toLocaleString()}</p>
    <pre>${text}</pre>
  </article>`;
}

export function createMailboxRoutes(messages: ReceivedMessage[]): Hono {
  return new Hono().get('/mailbox', (c) => {
    const content =
      messages.length > 0
        ? html`${messages.map(renderMessage)}`
        : html`<p>No mail yet. Ask for a password reset in the app, then reload this page.</p>`;
    return c.html(renderDevPage('Mailbox', content));
  });
}
