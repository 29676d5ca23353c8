<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <!-- Inline, because a browser requests a linked icon again at each navigation, offline too. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 100 100' stroke-linejoin='round' stroke-linecap='round'%3E%3Crect width='100' height='100' rx='22' fill='%231D4ED8'/%3E%3Cpath d='M13 56 20 52 31 75 44 25H84' fill='none' stroke='white' stroke-width='7'/%3E%3Cpath d='M49 76.5V65H61.5V53H74V41H85.5V76.5Z' fill='%23FBBF24' stroke='%23FBBF24' stroke-width='4'/%3E%3C/svg%3E"
    />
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
