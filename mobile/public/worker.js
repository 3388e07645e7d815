// Keeps the web app's own files, so that it starts with no network. It never touches the API.
// The build puts `self.build = { version, files }` in front of this file.

const CACHE = `goodword-${self.build.version}`;
const PAGE = self.registration.scope;
// A slower answer is not waited for. A newer build then installs behind, for the next start.
const PAGE_TIMEOUT = 500;

self.addEventListener('install', (event) => {
  const store = (cache) => cache.addAll([PAGE, ...self.build.files]);
  event.waitUntil(
    caches
      .open(CACHE)
      .then(store)
      .then(() => self.skipWaiting()),
  );
});

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

const stored = (request) => caches.match(request, { ignoreVary: true });

async function freshestPage() {
  const signal = AbortSignal.timeout(PAGE_TIMEOUT);
  const response = await fetch(PAGE, { signal }).catch(() => null);
  return response?.ok ? response : ((await stored(PAGE)) ?? fetch(PAGE));
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(PAGE)) return;
  event.respondWith(
    request.mode === 'navigate'
      ? freshestPage()
      : stored(request).then((hit) => hit ?? fetch(request)),
  );
});
