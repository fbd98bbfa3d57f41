<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Pet Feeding Log</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* Shown after a few seconds if the app has drawn nothing, whatever stopped it. */
      #not-started {
        display: none;
        position: fixed;
        inset: 35% 0 auto;
        padding: 24px;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
        animation: appear 0s 5s both;
      }
      #root:not(:has(main [role])) + #not-started {
        display: block;
      }
      #not-started a {
        display: inline-block;
        padding: 12px;
        color: inherit;
        font-weight: bold;
      }
      @keyframes appear {
        from {
          visibility: hidden;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
          color: #e0e0e0;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 1ms !important;
          animation-iteration-count: 1 !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pet Feeding Log needs JavaScript.</noscript>
    <div id="root"></div>
    <main id="not-started">
      <p>The feeding log has not opened yet. Nothing in it is lost.</p>
      <a href="">Try again</a>
    </main>
  </body>
</html>
