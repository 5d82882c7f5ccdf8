<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Sales Agent</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        /* The closed drawer lies beyond the edge. Merely hidden, it could be scrolled to by a focus. */
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <noscript>Sales Agent needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
