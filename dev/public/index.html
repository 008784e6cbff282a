<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sambung</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ [role='switch']) {
        background: #fff !important;
      }
      #root:has(iframe) {
        background: #334155;
      }
      iframe {
        width: 390px;
        height: min(844px, 100% - 48px);
        margin: auto;
        border: 8px solid #0f172a;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
