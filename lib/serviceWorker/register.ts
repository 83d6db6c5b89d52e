// The entry point of the script that scripts/buildWeb.ts adds to the release's index.html.

// Waiting for `load` keeps precaching from competing with the first screen's downloads.
window.addEventListener('load', () => {
  // Browsers offer service workers only over HTTPS and on localhost.
  if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/worker.js');
});
