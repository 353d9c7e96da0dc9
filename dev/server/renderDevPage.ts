import { html } from 'hono/html';

type Html = ReturnType<typeof html>;

export function renderDevPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Spinehound dev tools</title>
        <link rel="stylesheet" href="/dev/style.css" />
      </head>
      <body>
        <nav>
          <a href="/">App</a>
          <a href="/dev/mailbox">Mailbox</a>
          <a href="/dev/ads">Ad network</a>
          <a href="/dev/store">Store</a>
          <a href="/dev/clock">Clock</a>
        </nav>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
