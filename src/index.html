<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#0c0f13" />
    <!-- The server, or `npm run native`, puts the operator's name, colours and settings in its place. -->
    <title>Customer care</title>
  </head>
  <body>
    <app-root></app-root>
    <div id="splash">
      <img loading="lazy" src="logo.svg" alt="" width="72" height="72" />
      <a href="/">Try again · <span lang="de">Erneut versuchen</span></a>
    </div>
  </body>
</html>
