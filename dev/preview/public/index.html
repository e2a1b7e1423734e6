<!doctype html>
<!-- No body tags: Expo would insert the release entry there, and that entry cannot run in a browser. -->
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <title>Bendwell</title>
    <link rel="icon" href="/logo.svg" />
  </head>
</html>
