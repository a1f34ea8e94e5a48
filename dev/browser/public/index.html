<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="google" content="notranslate" />
    <title>Tabelou</title>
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
        max-width: 480px;
        margin: auto;
      }
      /* A phone draws its scroll indicators over the content. */
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout, as on a phone. A list of zero-height cards loads every page. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
