<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Siteguise</title>
    <!-- styles -->
    <script src="popup.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1 id="host">Siteguise</h1>
        <p id="identity" class="truncated"></p>
      </div>
      <button
        id="open-app"
        aria-label="Open all rules in the Siteguise app"
        title="Open all rules in the Siteguise app">
        <!-- icon:rules -->
      </button>
    </header>
    <main>
      <div id="picker">
        <div class="rule-row">
          <p id="status" role="status"></p>
          <button
            id="switch"
            class="switch"
            role="switch"
            aria-checked="false"
            aria-label="Rule enabled"
            hidden></button>
        </div>
        <div id="grid" role="group" aria-label="Identities">
          <!-- presets -->
          <div id="custom-row" class="tile-row" hidden>
            <b>Custom</b>
            <div id="custom-tiles"></div>
          </div>
        </div>
        <div id="paused-rules"></div>
        <div id="notices" aria-live="polite"></div>
        <div id="actions">
          <button id="reset" class="link" disabled><!-- icon:reset -->Reset for this site</button>
          <button id="details-toggle" class="link" aria-expanded="false" aria-controls="details">
            What this site sees<!-- icon:chevron -->
          </button>
        </div>
        <section id="details" aria-labelledby="details-toggle" hidden></section>
        <div id="messages" aria-live="polite"></div>
      </div>
      <div id="blocker" role="alert"></div>
    </main>
  </body>
</html>
