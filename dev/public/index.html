<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cyclora preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe
      id="phone"
      title="Cyclora"
      src="/phone.html"
      width="390"
      height="844"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
