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

      /* Gesture handlers disable touch scrolling in a browser. On a phone the lists still scroll. */
      [data-testid='order-row'] *,
      [data-testid='sortable-list'] {
        touch-action: pan-y !important;
      }

      [data-testid='drag-handle'] {
        touch-action: none !important;
      }
    </style>
    <script>
      // A browser ends a touch with a click on whatever is under the finger by then, such as the menu that a
      // long-press has opened. A phone does not.
      addEventListener('touchstart', ({ target }) => {
        function cancelMisdirectedClick(event) {
          const { clientX, clientY } = event.changedTouches[0];
          if (event.cancelable && document.elementFromPoint(clientX, clientY) !== target) event.preventDefault();
        }
        target.addEventListener('touchend', cancelMisdirectedClick, { once: true });
      });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
