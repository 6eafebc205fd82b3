// The service worker behind the browser's notifications. It handles presses and caches nothing.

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
