<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bendwell</title>
    <link rel="icon" href="/logo.svg" />
  </head>
  <body>
    <template id="narrow-layout">
      <link rel="stylesheet" href="/phone.css" />
      <div id="root"></div>
      <script src="/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=false&transform.engine=hermes"></script>
    </template>

    <!-- The iframe loads this page again at phone width, so that dialogs and window dimensions match a phone's. -->
    <template id="wide-layout">
      <link rel="stylesheet" href="/wide-layout.css" />
      <link rel="stylesheet" href="/controls.css" />
      <iframe title="Bendwell"></iframe>
      <aside>
        <header>
          <img src="/logo.svg" alt="" width="44" height="44" />
          <h1>Bendwell <small>Development controls</small></h1>
        </header>
        <div id="controls"></div>
      </aside>
    </template>

    <script>
      const wideQuery = matchMedia('(min-width: 800px)');
      const template = document.getElementById(wideQuery.matches ? 'wide-layout' : 'narrow-layout');
      const frameUrl = new URL(location);

      frameUrl.searchParams.set('embedded', 'true');
      template.content.querySelector('iframe')?.setAttribute('src', frameUrl);
      document.body.append(document.importNode(template.content, true));
      wideQuery.addEventListener('change', () => location.reload());
    </script>
  </body>
</html>
