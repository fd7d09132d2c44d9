<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Returning to Afterdial</title>
  <link rel="icon" href="data:," />
  <p>You can close this window.</p>
  <script>
    // A static page, because a second copy of the app could not open the SQLite file.
    new BroadcastChannel('oauth-return').postMessage(location.search);
  </script>
</html>
