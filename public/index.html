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
      content="A private tasting journal and cellar ledger for adult pipe collectors."
    />
    <meta name="theme-color" content="#17253D" />
    <title>Tasting Journal</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5efe2;
        scrollbar-color: #877c69 transparent;
      }
      #root {
        display: flex;
      }
      /* Lies under the app, so it shows only while a slow first download lasts. */
      body::before {
        content: '';
        position: fixed;
        inset: 0;
        z-index: -1;
        margin: auto;
        width: 96px;
        height: 96px;
        border-radius: 20px;
        background: url('/icon-192.png') center / cover;
        animation: fade-in 0.4s 0.6s backwards;
      }
      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161411;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tasting Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
