<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#085CA7" />
    <title>Fleet Field</title>
    <link rel="icon" href="../assets/logo.png" />
    <link rel="apple-touch-icon" href="/icons/square-180.png" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
