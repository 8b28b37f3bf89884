<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: color-mix(in srgb, var(--ground, Canvas) 88%, black);
      }
      #root {
        display: flex;
        max-width: 430px;
        height: 100%;
        margin: auto;
        background: var(--ground, Canvas);
      }
      #root * {
        scrollbar-width: none;
      }
      .plain-button {
        display: flex;
        flex-direction: column;
        padding: 0;
        border: 0;
        background: none;
        cursor: pointer;
        user-select: none;
      }
      .plain-button:active {
        opacity: 0.55;
      }
      /* A date or time input is invisible until focused, and loading its icon slows the editor. */
      input:not(:focus)::-webkit-calendar-picker-indicator {
        display: none;
        background-image: none;
      }
    </style>
    <meta name="color-scheme" content="light dark" />
    <script>
      // The last theme's background, so that the page does not flash while the app loads.
      document.documentElement.style.setProperty(
        '--ground',
        localStorage.getItem('planner-ground'),
      );
    </script>
  </head>
  <body>
    <noscript>Planner needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
