<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Teiban</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* As on a phone: no permanent scroll bar, and no automatic scroll adjustment. */
      * {
        scrollbar-width: none;
        overflow-anchor: none;
      }

      /* A phone keeps the layout of a covered screen. With display: none, its lists would measure 0 and reset. */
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
