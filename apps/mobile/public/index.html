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
      /* Only on a slow connection is the root still empty by then. */
      #root:empty:not(:has(+ #first))::before {
        content: 'Loading Guestbook…';
        margin: auto;
        color: #475569;
        font: 16px system-ui;
        animation: unseen 1s;
      }
      @keyframes unseen {
        from,
        to {
          visibility: hidden;
        }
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
      #first :is(button, [role='tab']):focus:not(:focus-visible) {
        opacity: 0.65;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
