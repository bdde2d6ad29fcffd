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
      /*
       * A phone detaches an inactive screen and keeps its layout. In a browser, the tabs only stack it
       * behind the active one, and the stack discards its layout. These rules match the phone.
       */
      #root [style*='z-index: -1'],
      #root div[style='display: none;'] {
        display: flex !important;
        content-visibility: hidden;
      }
      #root div[style='display: none;'] > * {
        visibility: inherit !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
