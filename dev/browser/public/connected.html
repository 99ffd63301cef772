<!DOCTYPE html>
<title>Back to Creator Inbox</title>
<script>
  parent.postMessage({ returnedTo: location.href }, '*');
</script>
