// Part of the service worker. It passes a tap on to web/notifier.ts.

async function openApp(destination) {
  const windows = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const open = windows.find(
    ({ url }) => !/^\/(api|shop)\//.test(new URL(url).pathname),
  );
  const app = open ?? (await self.clients.openWindow('/'));
  app?.postMessage({ tapped: destination });
  await open?.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
