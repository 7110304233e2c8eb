<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kinoply</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="tools" aria-label="Preview tools"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
