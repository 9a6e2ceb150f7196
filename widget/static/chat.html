<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="icon" href="data:," />
    <title>Chat</title>
  </head>
  <body>
    <script src="/widget.js" data-layout="page"></script>
  </body>
</html>
