<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sảnh preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./phone.ts"></script>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
