<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Guestbook</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #first {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
        flex-direction: column;
        background: inherit;
      }
      /* A tapped button stays pressed until the app has come and can act on it. */
      #first button:focus:not(:focus-visible) {
        opacity: 0.65;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
