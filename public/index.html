<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBFAF6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B1428" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="A community time bank: give an hour of help, get an hour back."
    />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Hourkin</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll inside their own ScrollView. */
      body {
        margin: 0;
        overflow: hidden;
        background: #fbfaf6;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1428;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Hourkin needs JavaScript. Please turn it on in your browser’s settings.</p>
      <p lang="es">Hourkin necesita JavaScript. Actívalo en los ajustes de tu navegador.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
