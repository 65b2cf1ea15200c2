<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="../assets/icon.svg" />
    <title>Officer’s link · Quadlight</title>
  </head>
  <body>
    <noscript
      >Turn on JavaScript to see this page. Activa JavaScript para ver esta página.</noscript
    >
    <div id="root"></div>
    <script type="module" src="/src/responder/main.jsx"></script>
  </body>
</html>
