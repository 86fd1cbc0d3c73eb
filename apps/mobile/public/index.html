<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Korean text breaks between words. */
      * {
        word-break: keep-all;
      }
      /* The router takes a covered screen out of the layout. Its list would measure no height, and draw every record. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      #rising {
        animation: rise 260ms ease-out;
      }
      @keyframes rise {
        from {
          transform: translateY(100%);
        }
      }
      @media (prefers-reduced-motion) {
        #rising {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
