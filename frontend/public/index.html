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
      /* The focus ring goes round the whole field, magnifier included. */
      [data-testid='search-field'] input {
        outline: none;
      }
      [data-testid='search-field']:has(input:focus-visible) {
        outline: 2px solid;
        outline-offset: -1px;
      }
      /* The browser's own arrow cannot be moved off the border. */
      select {
        appearance: none;
        padding-right: 36px !important;
        background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='18' viewBox='0 0 24 24' height='18' fill='none' stroke='%23848e89' stroke-width='2'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E");
        background-position: right 12px center;
        background-repeat: no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Contact Center needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
