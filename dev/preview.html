<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shimebi preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="preview/preview.css" />
  </head>
  <body>
    <main id="phone">
      <div id="app"></div>
      <div id="status-bar" aria-hidden="true">9:41</div>
      <div id="system-overlays"></div>
    </main>
    <aside id="panel"></aside>
    <script src="preview.bundle?platform=web"></script>
  </body>
</html>
