<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F6F5F1" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#101513" />
    <title>{{name}}</title>
    <link rel="icon" type="image/png" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <style>
      html {
        color-scheme: light dark;
        background: #f6f5f1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #101513;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* Each screen scrolls by itself, as on a phone. */
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
