<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Allow the microphone</title>
  </head>
  <body
    style="
      max-width: 32em;
      margin: 3em auto;
      padding: 0 1em;
      font: 18px/1.5 serif;
    "
  >
    <h1 style="font-weight: normal">Allow the microphone</h1>
    <ol>
      <li>Click the icon to the left of this page’s address.</li>
      <li>Turn on Microphone, there or under Site settings.</li>
      <li>Check that a microphone is plugged in, then close this tab.</li>
    </ol>
  </body>
</html>
