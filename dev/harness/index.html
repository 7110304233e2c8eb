<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kinoply harness</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <input type="file" multiple />
    <script type="module" src="./main.ts"></script>
  </body>
</html>
