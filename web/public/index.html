<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="api-url" content="http://localhost:5050" />
    <title>Saltbush</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9f7f2;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111514;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Saltbush needs JavaScript to show your plans.</noscript>
    <div id="root"></div>
  </body>
</html>
