<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Goodword</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
      }
      #root {
        display: flex;
      }
      /* Shown until the app's script has run. */
      #root:empty::before {
        content: 'Goodword';
        margin: auto;
        font:
          700 30px system-ui,
          sans-serif;
        color: rgb(var(--brand));
      }
    </style>
  </head>
  <body>
    <noscript>Goodword needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
