<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cyclora</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0a0b0d;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        user-select: none;
        text-rendering: geometricPrecision;
      }
      input {
        outline: none;
        user-select: text;
      }
      :focus:not(:focus-visible) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/canvaskit/canvaskit.js"></script>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
