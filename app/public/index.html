<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Practise clinical reasoning with fictional AI patients." />
    <title>Bedside</title>
    <style>
      @font-face {
        font-family: 'Inter Web';
        font-weight: 100 900;
        font-display: swap;
        src: url('/fonts/inter-latin.woff2') format('woff2');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      /* The box around a field shows its focus. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Bedside needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" role="status"></div>
  </body>
</html>
