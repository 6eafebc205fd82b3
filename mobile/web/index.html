<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <meta name="description" content="Form a team, challenge another and see who can play." />
    <title>Sports Team Booking</title>
    <link rel="icon" type="image/svg+xml" href="../assets/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./shell.css" />
    <script type="module" src="./main.jsx"></script>
  </head>
  <body>
    <noscript>Sports Team Booking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
