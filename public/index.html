<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* react-native-web needs a full-height flex root, and scrolls inside its own views. */
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      body {
        overflow: hidden;
        /* The palettes' backgrounds, shown until the script has run. */
        background: light-dark(#f0f7ff, #1a1a2e);
      }
    </style>
  </head>
  <body>
    <noscript>Chalkstep needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
