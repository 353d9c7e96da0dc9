<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Point your phone at a shelf and the books you want light up green."
    />
    <meta name="theme-color" content="#09090b" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <title>Spinehound</title>
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/icons/icon.svg" alt="Loading Spinehound" width="72" height="72" />
      <noscript><p>Turn on JavaScript to use Spinehound.</p></noscript>
      <p id="insecure-notice" hidden>Spinehound needs a secure address, starting with https://.</p>
    </div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
