<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Contact Center</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f8f7, #141816);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Contact Center needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
