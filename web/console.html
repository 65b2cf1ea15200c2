<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="../assets/icon.svg" />
    <title>Quadlight</title>
  </head>
  <body>
    <noscript>The Quadlight console needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./src/console/main.jsx"></script>
  </body>
</html>
