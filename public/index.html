<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Castlark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a0a0b;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Castlark needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
