<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Creator Inbox</title>
    <link rel="icon" href="data:," />
    <script>
      // The dev server sends hundreds of files, and all are kept for starting offline.
      performance.setResourceTimingBufferSize(5000);
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout on a phone. Without one, a list draws every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./entry.tsx"></script>
  </body>
</html>
