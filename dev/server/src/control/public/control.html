<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/style.css" />
    <script type="module" src="/dev/control.js"></script>
  </head>
  <body>
    <h1>Development controls</h1>
    <output></output>
  </body>
</html>
