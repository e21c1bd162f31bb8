<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Tasks and habits that earn stars, alone or together."
    />
    <title>Hearthstar</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: light-dark(#f7f6f3, #111110);
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inset, so that a list or a card never clips the ring. */
      :focus-visible {
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-style: solid;
        outline-width: 2px;
      }
      [tabindex="-1"]:focus-visible {
        outline: none;
      }
      #announcer {
        clip-path: inset(50%);
        height: 1px;
        overflow: hidden;
        position: fixed;
        top: 0;
        width: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Hearthstar needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" role="log" aria-live="polite"></div>
  </body>
</html>
