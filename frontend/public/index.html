<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#5A55D9" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app draws its first screen. */
      #root:empty {
        background: #5a55d9 url('/app/icon-192.png') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>মেধা চালাতে জাভাস্ক্রিপ্ট চালু করুন। Medha needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
