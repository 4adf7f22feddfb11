<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="api-url" content="http://localhost:5050" />
    <title>Saltbush preview</title>
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
