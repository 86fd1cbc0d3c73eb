<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
      /* A covered screen keeps its layout: a list that measures no height would draw every row. */
      #root [aria-hidden='true']:has([role='main'], [role='complementary']) {
        display: flex !important;
        visibility: hidden;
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
