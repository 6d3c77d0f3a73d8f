// Keeps one release of the web app, so that it opens with no network. Nothing else is cached.

// The page names its release in this script's query string, so each release installs afresh.
const CACHE_PREFIX = "awning-release";
const CACHE_NAME = `${CACHE_PREFIX}${self.location.search}`;
const PAGE_PATH = "/";
const PAGE_TIMEOUT_MS = 3000;
// Exported files carry a hash of their content in their names.
const STATIC_PATH_PATTERN = /\/(?:_expo\/static|assets)\/[\w@/.-]+[.-][0-9a-f]{32}(?:@\dx)?\.\w+/g;

self.addEventListener("install", (event) => event.waitUntil(installRelease()));
self.addEventListener("activate", (event) => event.waitUntil(deleteOtherReleases()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (request.mode === "navigate") event.respondWith(loadPage(request));
  else if (pathname.match(STATIC_PATH_PATTERN)) event.respondWith(loadStaticFile(request));
});

/** Caches the page and every file that it or a script names. A failure keeps the old release. */
async function installRelease() {
  const cache = await caches.open(CACHE_NAME);
  const paths = new Set([PAGE_PATH]);
  for (const path of paths) {
    const response = await downloadFile(path);
    await cache.put(path, response.clone());
    if (path === PAGE_PATH || path.endsWith(".js")) {
      const source = await response.text();
      for (const [staticPath] of source.matchAll(STATIC_PATH_PATTERN)) paths.add(staticPath);
    }
  }
  await self.skipWaiting();
}

async function downloadFile(path) {
  const isPage = path === PAGE_PATH;
  const response = await fetch(path, { cache: isPage ? "no-cache" : "default" });
  // A server that supports deep links may answer for a missing file with the page.
  const contentType = response.headers.get("Content-Type") ?? "";
  if (!response.ok || contentType.startsWith("text/html") !== isPage) {
    throw new Error(`path=${path} has status=${response.status} and contentType=${contentType}`);
  }
  return response;
}

async function deleteOtherReleases() {
  for (const name of await caches.keys()) {
    if (name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME) await caches.delete(name);
  }
  await self.clients.claim();
}

/** Prefers the server's page, which names the newest release, unless it fails or is slow. */
async function loadPage(request) {
  const cachedPage = await caches.match(PAGE_PATH, { cacheName: CACHE_NAME });
  if (!cachedPage) return fetch(request);
  return Promise.race([
    fetch(request).then(
      (response) => (response.status < 500 ? response : cachedPage),
      () => cachedPage,
    ),
    new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS, cachedPage)),
  ]);
}

async function loadStaticFile(request) {
  const options = { cacheName: CACHE_NAME, ignoreVary: true };
  return (await caches.match(request, options)) ?? fetch(request);
}
