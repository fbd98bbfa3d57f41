// Part of the service worker: a tap on a reminder brings the app forward, on its household's Today.
async function openToday({ householdId }) {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (!page) return self.clients.openWindow(`/?household=${householdId}`);
  page.postMessage({ type: "reminderTapped", householdId });
  return page.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openToday(event.notification.data));
});
