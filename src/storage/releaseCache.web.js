/** Installs the service worker that keeps the running release for a start with no network. */
export async function cacheRelease() {
  const bundlePath = document.querySelector('script[src^="/_expo/static/"]')?.getAttribute("src");
  // Only an export has a hashed bundle, and some private windows have no service workers.
  if (!bundlePath || !navigator.serviceWorker) return;
  const query = new URLSearchParams({ release: bundlePath });
  await navigator.serviceWorker.register(`/service-worker.js?${query}`);
}
