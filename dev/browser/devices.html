<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Chord Finder at phone sizes</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <label
      >Device
      <select></select
    ></label>
    <iframe title="Chord Finder" src="./index.html"></iframe>
    <script type="module" src="./devices.ts"></script>
  </body>
</html>
