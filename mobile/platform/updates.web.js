/**
 * Installs the service worker that opens the app offline. When a newer app has been downloaded,
 * calls `onReady(apply)`. Ignored, it takes over by itself once every tab has closed.
 */
export async function watchForUpdates(onReady) {
  // Plain HTTP on a home network has no service workers, and the dev server no `sw.js`.
  if (__DEV__ || !navigator.serviceWorker) return;
  const { Workbox } = await import("workbox-window");
  const workbox = new Workbox("/sw.js");
  workbox.addEventListener("waiting", () => onReady(() => workbox.messageSkipWaiting()));
  workbox.addEventListener("controlling", ({ isUpdate }) => isUpdate && window.location.reload());
  await workbox.register();
  // Offline, the check fails and the next one will do.
  const check = () => document.hidden || workbox.update().catch(() => {});
  document.addEventListener("visibilitychange", check);
}
