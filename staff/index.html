<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <base href="/staff/" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" type="image/svg+xml" href="/logo.svg" />
    <title>Staff</title>
  </head>
  <body id="desk">
    <staff-root></staff-root>
  </body>
</html>
