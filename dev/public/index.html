<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Plumbline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/bench.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="bench" aria-label="Bench panel"></aside>
  </body>
</html>
