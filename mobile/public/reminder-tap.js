// Part of the service worker: a tap on a reminder brings the app forward, on Today.
async function openToday() {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (!page) return self.clients.openWindow("/");
  page.postMessage("reminderTapped");
  return page.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openToday());
});
