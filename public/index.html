<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        /* Each bundled weight is a family of its own, and must not be thickened again. */
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* A scroller inside a pager would otherwise claim sideways drags. */
      .swipe-area * {
        touch-action: pan-y pinch-zoom;
      }
    </style>
  </head>
  <body>
    <noscript>司南黃曆需要 JavaScript。Sinan needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
