<!doctype html>
<html lang="en">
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
      /* A covered screen keeps its layout. Without one, its list measures empty rows and loses its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
      }
      /* Its content is not painted. Chromium can go on applying the rule above, so that must not hide it. */
      [inert][aria-busy] {
        content-visibility: hidden;
      }
      textarea {
        field-sizing: content;
      }
      /* A field shows its focus with its own border. */
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
