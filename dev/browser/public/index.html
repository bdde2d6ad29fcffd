<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Gipfelplus</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #2a2f3c;
      }
      /* The transform confines fixed-position modals to the phone-width column. */
      body {
        max-width: 430px;
        margin: 0 auto;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      /* A phone detaches inactive tabs; in a browser they are only stacked behind the active one. */
      [style*='z-index: -1'] {
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
