<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Thumbshell</title>
    <link rel="icon" href="/icon.svg" />
    <%= fontFaces %>
  </head>
  <body>
    <aside id="device" class="preview" aria-label="Device strip"></aside>
    <main id="app"></main>
  </body>
</html>
