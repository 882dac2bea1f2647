<!doctype html>
<title>Returning to the app</title>
<script>
  new BroadcastChannel("auth-callback").postMessage(location.href);
</script>
