<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#EFE6D2" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#12151D" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>Cab Fleet Dispatch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
