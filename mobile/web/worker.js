// The service worker. It keeps the app's own files, so that a reload with no network opens, and
// handles presses on notifications. It never keeps a reply of the API. The build sets `release`.

const SHELL = `shell-${self.release.id}`;
const FILES = self.release.files.map((file) => new URL(file, self.registration.scope).href);
const PAGE_WAIT = 2000;

const kept = (file) => caches.match(file, { cacheName: SHELL, ignoreVary: true });

async function keepShell() {
  await (await caches.open(SHELL)).addAll(FILES);
  await self.skipWaiting();
}

async function dropOlderShells() {
  const older = (await caches.keys()).filter((name) => name.startsWith('shell-') && name !== SHELL);
  await Promise.all(older.map((name) => caches.delete(name)));
}

/** The server's page comes first, so that a new release shows at the next load. */
async function openPage(request) {
  const fresh = fetch(request);
  const silence = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT));
  const reply = await Promise.race([fresh, silence]).catch(() => null);
  // A proxy answers for a stopped server with an error page of its own.
  return reply?.status < 500 ? reply : ((await kept('index.html')) ?? fresh);
}

self.addEventListener('install', (event) => event.waitUntil(keepShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (FILES.includes(request.url)) {
    event.respondWith(kept(request).then((copy) => copy ?? fetch(request)));
  }
});

async function bringUp(data) {
  const { clients, registration } = self;
  const tabs = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const open = tabs.find((tab) => tab.url.startsWith(registration.scope));
  (open ?? (await clients.openWindow(registration.scope)))?.postMessage(data);
  await open?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(bringUp(event.notification.data));
});
